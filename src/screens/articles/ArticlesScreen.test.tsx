import {screen} from '@testing-library/react-native';

import {buildArticle} from '../../../dev/testing/exampleArticles';
import {buildPage} from '../../../dev/testing/exampleData';
import {renderApp, restartApp} from '../../../dev/testing/renderApp';

const INTERVIEW = buildArticle({title: 'Tideline Studio', readingMinutes: 6});
const PATTERN_INTRO = buildArticle({
  title: 'Harbour Yoke',
  kind: 'pattern_intro',
});

const listBothArticles = () => buildPage([INTERVIEW, PATTERN_INTRO]);

const renderArticles = (listArticles, options = {}) =>
  renderApp({
    account: null,
    initialRoute: 'Articles',
    handlers: {'GET /articles': listArticles},
    ...options,
  });

const renderStoredList = async () => {
  const {user, platform} = await renderArticles(listBothArticles);
  await screen.findByText('Tideline Studio');
  platform.device.isOnline = false;
  await restartApp(platform, {initialRoute: 'Articles'});
  return {user};
};

test('a visitor sees the kind, title, date and reading time of an article', async () => {
  await renderArticles(listBothArticles);

  expect(
    await screen.findByRole('button', {name: /Tideline/}),
  ).toHaveTextContent('InterviewTideline Studio2 Mar 2024 · 6 min read');
});

test('a kind filter requests articles of that kind', async () => {
  const {user} = await renderArticles(({query}) =>
    buildPage([query.kind === 'pattern_intro' ? PATTERN_INTRO : INTERVIEW]),
  );

  await user.press(screen.getByRole('radio', {name: 'Pattern intros'}));

  expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
});

test('a search without results says that no articles match', async () => {
  const {user} = await renderArticles(({query}) =>
    buildPage(query.q === 'brioche' ? [] : [INTERVIEW]),
  );
  await user.press(screen.getByRole('button', {name: 'Search titles'}));

  await user.paste(screen.getByLabelText('Search titles'), ' brioche ');

  expect(await screen.findByText('No articles match')).toBeOnTheScreen();
});

test('a search sends at most 100 characters', async () => {
  const {user, server} = await renderArticles(({query}) =>
    buildPage(query.q ? [] : [INTERVIEW]),
  );
  await user.press(screen.getByRole('button', {name: 'Search titles'}));

  await user.paste(screen.getByLabelText('Search titles'), '🧶'.repeat(120));
  await screen.findByText('No articles match');

  expect(server.listRequests('GET /articles').at(-1).query.q).toBe(
    '🧶'.repeat(100),
  );
});

test('the end of the list loads the next page', async () => {
  await renderArticles(({query}) =>
    query.cursor === 'page-2'
      ? buildPage([PATTERN_INTRO])
      : buildPage([INTERVIEW], 'page-2'),
  );

  expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const {user, server} = await renderApp({
    account: null,
    initialRoute: 'Articles',
  });
  await screen.findByText("Can't load right now");
  server.setHandler('GET /articles', listBothArticles);

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Tideline Studio')).toBeOnTheScreen();
});

test('a failed refresh marks the list as a saved copy', async () => {
  const {user, platform} = await renderArticles(() => buildPage([]));
  const button = await screen.findByRole('button', {name: 'Check again'});
  platform.device.isOnline = false;

  await user.press(button);

  expect(await screen.findByText(/^Saved copy/)).toBeOnTheScreen();
});

test('the list shows offline after a restart', async () => {
  await renderStoredList();

  expect(await screen.findByText('Tideline Studio')).toBeOnTheScreen();
});

test('the kind filter works offline', async () => {
  const {user} = await renderStoredList();

  await user.press(screen.getByRole('radio', {name: 'Pattern intros'}));

  expect(await screen.findByText('Harbour Yoke')).toBeOnTheScreen();
  expect(screen.queryByText('Tideline Studio')).not.toBeOnTheScreen();
});
