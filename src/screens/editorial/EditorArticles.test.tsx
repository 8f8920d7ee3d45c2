import {screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildArticle} from '../../../dev/testing/exampleArticles';
import {buildPage, buildUser} from '../../../dev/testing/exampleData';
import {renderApp} from '../../../dev/testing/renderApp';

const DRAFT = buildArticle({title: 'Unfinished', published: false});

const renderEditorArea = (handlers = {}) =>
  renderApp({
    account: buildUser({role: 'editor'}),
    initialRoute: 'EditorArea',
    handlers: {
      'GET /editor/articles': () =>
        buildPage([DRAFT, buildArticle(), buildArticle()]),
      ...handlers,
    },
  });

test('drafts and published articles each have one heading', async () => {
  await renderEditorArea();

  const headings = await screen.findAllByText(/^(Drafts|Published)$/);

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Drafts',
    'Published',
  ]);
});

test('Edit opens the latest version of the article', async () => {
  const {user} = await renderEditorArea({
    'GET /articles/:articleId': () => ({...DRAFT, title: 'Nearly finished'}),
  });

  await user.press(await screen.findByRole('button', {name: /Unfinished/}));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Nearly finished',
  );
});

test('Edit says so if the article was deleted meanwhile', async () => {
  const {user} = await renderEditorArea({
    'GET /articles/:articleId': () =>
      buildErrorResponse(404, 'article_not_found'),
  });

  await user.press(await screen.findByRole('button', {name: /Unfinished/}));

  expect(await screen.findByText('This article was deleted')).toBeOnTheScreen();
});
