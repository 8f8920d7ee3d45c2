import {act, screen} from '@testing-library/react-native';

import type {ArticleResponse} from '../../src/lib/api/generated';
import {buildArticle} from './exampleArticles';
import {buildPage, buildUser} from './exampleData';
import {renderApp} from './renderApp';

/** Opens `article`, or a new article, as an editor. The server accepts every write. */
export const renderArticleEditor = async (article?: ArticleResponse) => {
  const app = await renderApp({
    account: buildUser({role: 'editor'}),
    initialRoute: 'ArticleEditor',
    params: {articleId: article?.id},
    handlers: {
      'GET /editor/articles': () => buildPage(article ? [article] : []),
      'GET /articles/:articleId': () => article,
      'POST /articles': () => buildArticle(),
      'PATCH /articles/:articleId': () => article,
      'DELETE /articles/:articleId': () => null,
      'POST /photos': () => ({}),
    },
  });
  await screen.findByLabelText('Title');

  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', {name}));

  const waitUntilClosed = async () => {
    await screen.findByRole('heading', {name: /^(Works|Editor area)$/});
    // Runs the effects of the unmounted screen.
    await act(async () => {});
  };

  /** Waits for a save to close the editor, and returns the body of its request. */
  const findSavedFields = async () => {
    await waitUntilClosed();
    return app.server.listRequests('(POST|PATCH) /articles.*').at(-1)?.body;
  };

  return {...app, pressButton, waitUntilClosed, findSavedFields};
};
