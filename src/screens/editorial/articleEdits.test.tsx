import {act, screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {createDeferred} from '../../../dev/testing/createDeferred';
import {buildArticle} from '../../../dev/testing/exampleArticles';
import {restartApp} from '../../../dev/testing/renderApp';
import {renderArticleEditor} from '../../../dev/testing/renderArticleEditor';
import {navigationRef} from '../../navigation/linking';

const restartInEditorArea = platform =>
  restartApp(platform, {initialRoute: 'EditorArea'});

test('an edit survives a restart and opens offline', async () => {
  const {user, platform, pressButton} =
    await renderArticleEditor(buildArticle());
  await user.paste(screen.getByLabelText('Paragraph'), 'Half a thought');
  platform.device.isOnline = false;

  await restartInEditorArea(platform);
  await pressButton(/A winter of mittens/);

  expect(await screen.findByLabelText('Paragraph')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a photo that was picked before a restart is uploaded on Save', async () => {
  const {platform, server, pressButton, findSavedFields} =
    await renderArticleEditor();
  await pressButton('Add cover');
  await pressButton('Choose from library');
  await screen.findByText('Change cover');
  await restartInEditorArea(platform);
  await pressButton(/Untitled/);

  await pressButton('Save');

  const {coverPhotoId} = await findSavedFields();
  expect(server.listRequests('POST /photos')).toMatchObject([
    {body: {clientId: coverPhotoId}},
  ]);
});

test('a restored edit is saved against the revision that it started from', async () => {
  const {user, platform, server, pressButton, findSavedFields} =
    await renderArticleEditor(buildArticle({revision: 3}));
  await user.paste(screen.getByLabelText('Title'), 'Mine');
  server.setHandler('GET /articles/:articleId', () =>
    buildArticle({revision: 4}),
  );
  await restartInEditorArea(platform);
  await pressButton(/Mine/);

  await pressButton('Save');

  expect(await findSavedFields()).toMatchObject({expectedRevision: 3});
});

test('"Finish later" keeps the writing of a failed save', async () => {
  const {user, platform, pressButton} = await renderArticleEditor();
  await user.paste(screen.getByLabelText('Title'), 'Written on the train');
  platform.device.isOnline = false;
  await pressButton('Save');

  await pressButton(/Finish later/);
  await restartInEditorArea(platform);

  expect(await screen.findByText('Written on the train')).toBeOnTheScreen();
});

test('"Finish later" keeps the writing after Cancel', async () => {
  const {user, platform, pressButton, waitUntilClosed} =
    await renderArticleEditor();
  await user.paste(screen.getByLabelText('Title'), 'Written on the train');
  await pressButton('Cancel');

  await pressButton('Finish later');
  await waitUntilClosed();
  await restartInEditorArea(platform);

  expect(await screen.findByText('Written on the train')).toBeOnTheScreen();
});

test('the editor ignores a second article that is opened while it loads', async () => {
  const {platform, server} = await renderArticleEditor();
  const response = createDeferred();
  server.setHandler('GET /articles/:articleId', ({params}) =>
    response.promise.then(() => buildArticle({title: params.articleId})),
  );
  await restartApp(platform, {
    initialRoute: 'ArticleEditor',
    params: {articleId: 'first'},
  });

  await act(async () =>
    navigationRef.navigate('ArticleEditor', {articleId: 'second'}),
  );
  response.resolve();

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('first');
});

describe('saving a deleted article as a new one', () => {
  const renderDeletedArticle = async () => {
    const editor = await renderArticleEditor(buildArticle());
    editor.server.setHandler('PATCH /articles/:articleId', () =>
      buildErrorResponse(404, 'article_not_found'),
    );
    await editor.user.paste(screen.getByLabelText('Title'), 'Mine');
    await editor.pressButton('Save');
    return editor;
  };

  test('leaves no stored edit on success', async () => {
    const {platform, pressButton, waitUntilClosed} =
      await renderDeletedArticle();

    await pressButton('Save as a new article');
    await waitUntilClosed();
    await restartInEditorArea(platform);

    expect(await screen.findByText('A winter of mittens')).toBeOnTheScreen();
    expect(screen.queryByText('Mine')).not.toBeOnTheScreen();
  });

  test('repeats the same request after a failure and a restart', async () => {
    const {platform, server, pressButton, findSavedFields} =
      await renderDeletedArticle();
    server.setHandler('POST /articles', () =>
      buildErrorResponse(503, 'database_unavailable'),
    );
    await pressButton('Save as a new article');
    await screen.findByText('Finish later');
    const [{body: expectedFields}] = server.listRequests('POST /articles');
    server.setHandler('POST /articles', () => buildArticle());
    await restartInEditorArea(platform);
    await pressButton(/Mine/);

    await pressButton('Save');

    expect(await findSavedFields()).toEqual(expectedFields);
  });
});

describe('the stored edit is deleted', () => {
  const expectOnlySavedArticle = async platform => {
    await restartInEditorArea(platform);
    expect(await screen.findByText('A winter of mittens')).toBeOnTheScreen();
    expect(screen.queryByText('Unsaved on this phone')).not.toBeOnTheScreen();
  };

  const renderChangedArticle = async () => {
    const editor = await renderArticleEditor(buildArticle());
    await editor.user.paste(screen.getByLabelText('Title'), 'Mine');
    return editor;
  };

  test('after a successful save', async () => {
    const {platform, pressButton, findSavedFields} =
      await renderChangedArticle();

    await pressButton('Save');
    await findSavedFields();

    await expectOnlySavedArticle(platform);
  });

  test('after Discard', async () => {
    const {platform, pressButton, waitUntilClosed} =
      await renderChangedArticle();

    await pressButton('Cancel');
    await pressButton('Discard');
    await waitUntilClosed();

    await expectOnlySavedArticle(platform);
  });

  test('when the change is typed back', async () => {
    const {user, platform} = await renderChangedArticle();

    await user.paste(screen.getByLabelText('Title'), 'A winter of mittens');

    await expectOnlySavedArticle(platform);
  });
});
