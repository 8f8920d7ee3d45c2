import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildArticle} from '../../../dev/testing/exampleArticles';
import {
  buildPage,
  buildProjectCard,
  buildUser,
} from '../../../dev/testing/exampleData';
import {renderApp, restartApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/linking';

const ROUTE = {initialRoute: 'ArticleDetail', params: {articleId: 'mittens'}};

const renderArticle = ({fields, handlers, account = null} = {}) =>
  renderApp({
    ...ROUTE,
    account,
    handlers: {
      'GET /articles/mittens': () => buildArticle({id: 'mittens', ...fields}),
      ...handlers,
    },
  });

const findBody = () => screen.findByLabelText('Article text');

const getFontSize = body =>
  Number(body.props.children.match(/font-size: ([\d.]+)px/)[1]);

const restartOffline = platform => {
  platform.device.isOnline = false;
  return restartApp(platform, ROUTE);
};

test('a visitor reads the body of an article', async () => {
  await renderArticle();

  expect(await findBody()).toHaveTextContent(/<p>Cast on loosely\.<\/p>/);
});

test('an article without an author is credited to the editors', async () => {
  await renderArticle({fields: {author: null}});

  expect(await screen.findByText(/^By Purlbook editors/)).toBeOnTheScreen();
});

test.each([
  ['https://example.com/yoke', ['https://example.com/yoke']],
  ['purlbook://report/2027-01-04', []],
])('a press on %s opens only an https link', async (url, expectedUrls) => {
  const {platform} = await renderArticle();

  fireEvent(
    await findBody(),
    'message',
    JSON.stringify({type: 'linkPress', url}),
  );

  expect(platform.device.openedUrls).toEqual(expectedUrls);
});

test('a larger text size still applies after a restart', async () => {
  const {user, platform} = await renderArticle();
  const defaultSize = getFontSize(await findBody());

  await user.press(screen.getByRole('button', {name: 'Text size'}));
  await user.press(await screen.findByRole('radio', {name: 'Largest'}));
  await restartApp(platform, ROUTE);

  expect(getFontSize(await findBody())).toBeCloseTo(defaultSize * 1.4);
});

test.each([
  [{value: 0, isCapped: false}, 'No projects in the feed yet'],
  [{value: 14, isCapped: false}, 'See 14 projects in the feed'],
  [{value: 100, isCapped: true}, 'See 100+ projects in the feed'],
])(
  'the related pattern describes the Feed count %j',
  async (count, expectedText) => {
    await renderArticle({
      fields: {relatedPattern: 'Harbour Yoke'},
      handlers: {
        'GET /feed': () => ({
          ...buildPage(count.value ? [buildProjectCard()] : []),
          count,
        }),
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('more articles continue with the next older one, then the newest', async () => {
  const articles = [
    buildArticle({title: 'Newer story'}),
    buildArticle({id: 'mittens', title: 'This story'}),
    buildArticle({title: 'Older story'}),
  ];

  await renderArticle({handlers: {'GET /articles': () => buildPage(articles)}});

  const titles = await screen.findAllByText(/^\w+ story$/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Older story',
    'Newer story',
  ]);
});

test('an opened article reads offline after a restart', async () => {
  const {platform} = await renderArticle();
  await findBody();

  await restartOffline(platform);

  expect(await findBody()).toHaveTextContent(/Cast on loosely/);
});

test('an unopened article cannot load offline', async () => {
  await renderApp({...ROUTE, account: null, isOnline: false});

  expect(await screen.findByText("Can't load right now")).toBeOnTheScreen();
});

test('an article that is no longer available loses its stored copy', async () => {
  const {platform, server} = await renderArticle();
  await findBody();
  server.setHandler('GET /articles/mittens', () =>
    buildErrorResponse(404, 'article_not_found'),
  );
  await restartApp(platform, ROUTE);
  await screen.findByText('This article is no longer available');

  await restartOffline(platform);

  expect(await screen.findByText("Can't load right now")).toBeOnTheScreen();
});

test('an unpublished article is unavailable in the reader for an editor too', async () => {
  await renderArticle({
    account: buildUser({role: 'editor'}),
    fields: {published: false},
  });

  expect(
    await screen.findByText('This article is no longer available'),
  ).toBeOnTheScreen();
});

test.each([
  ['editor', 1],
  ['knitter', 0],
])('the role %s has %i Edit button', async (role, expectedCount) => {
  await renderArticle({account: buildUser({role})});
  await findBody();

  expect(screen.queryAllByRole('button', {name: 'Edit'})).toHaveLength(
    expectedCount,
  );
});

test('an article that opens above the article editor has no Edit button', async () => {
  const {user} = await renderArticle({account: buildUser({role: 'editor'})});
  await user.press(await screen.findByRole('button', {name: 'Edit'}));
  await screen.findByLabelText('Title');

  await act(async () => navigationRef.navigate('ArticleDetail', ROUTE.params));
  await findBody();

  expect(screen.queryByRole('button', {name: 'Edit'})).not.toBeOnTheScreen();
});
