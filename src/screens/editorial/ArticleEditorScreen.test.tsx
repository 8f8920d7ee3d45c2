import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {createDeferred} from '../../../dev/testing/createDeferred';
import {buildArticle, buildImage} from '../../../dev/testing/exampleArticles';
import {renderArticleEditor} from '../../../dev/testing/renderArticleEditor';
import {navigationRef} from '../../navigation/linking';

const refuseField = (server, code, path) =>
  server.setHandler(
    'PATCH /articles/:articleId',
    () =>
      new Response(JSON.stringify({error: {code, fields: {[path]: code}}}), {
        status: 422,
      }),
  );

const renderConflict = async () => {
  const editor = await renderArticleEditor(buildArticle({revision: 1}));
  editor.server.setHandler('GET /articles/:articleId', () =>
    buildArticle({title: 'Theirs', revision: 2}),
  );
  editor.server.setHandler('PATCH /articles/:articleId', ({body}) =>
    body.expectedRevision === 2
      ? buildArticle()
      : buildErrorResponse(409, 'article_conflict'),
  );
  await editor.user.paste(screen.getByLabelText('Title'), 'Mine');
  await editor.pressButton('Save');
  return editor;
};

describe('saving', () => {
  test('a new article is saved as a draft', async () => {
    const {user, pressButton, findSavedFields} = await renderArticleEditor();
    await user.paste(screen.getByLabelText('Title'), ' A first yoke ');
    await user.press(screen.getByRole('radio', {name: 'Pattern intro'}));
    await user.paste(screen.getByLabelText('Related pattern'), 'Harbour Yoke');

    await pressButton('Save');

    expect(await findSavedFields()).toMatchObject({
      title: 'A first yoke',
      kind: 'pattern_intro',
      relatedPattern: 'Harbour Yoke',
      published: false,
    });
  });

  test('only newly picked photos are uploaded', async () => {
    const {server, pressButton, findSavedFields} = await renderArticleEditor(
      buildArticle({bodyJson: [buildImage('swatch')]}),
    );
    await pressButton('Add block');
    await pressButton('Image');
    await pressButton('Choose from library');
    await screen.findByLabelText('Delete block 2');

    await pressButton('Save');

    const {bodyJson} = await findSavedFields();
    expect(server.listRequests('POST /photos')).toMatchObject([
      {body: {clientId: bodyJson[1].photoId}},
    ]);
  });

  test('a link that the server refuses is marked in its block', async () => {
    const {server, pressButton} = await renderArticleEditor(buildArticle());
    refuseField(server, 'invalid_request', 'bodyJson.0.paragraph.spans.0.url');

    await pressButton('Save');

    expect(await screen.findByText(/^One of these links/)).toBeOnTheScreen();
  });

  test('going back during a save does not offer to discard it', async () => {
    const {user, server, pressButton, waitUntilClosed} =
      await renderArticleEditor();
    const response = createDeferred();
    server.setHandler('POST /articles', () => response.promise);
    await user.paste(screen.getByLabelText('Title'), 'A first yoke');
    await pressButton('Save');

    await act(async () => navigationRef.goBack());

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(screen.queryByText('Discard')).not.toBeOnTheScreen();
    response.resolve(buildArticle());
    await waitUntilClosed();
  });

  test('opening the keyboard hides the error of a failed save', async () => {
    const {platform, pressButton} = await renderArticleEditor();
    platform.device.isOnline = false;
    await pressButton('Save');
    const saveError = await screen.findByText(/^Can't reach Purlbook/);

    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(saveError).not.toBeOnTheScreen();
  });

  test('a title over the limit shows its error', async () => {
    const {user, pressButton} = await renderArticleEditor();
    await user.paste(screen.getByLabelText('Title'), 'k'.repeat(121));

    await pressButton('Save');

    expect(
      await screen.findByText('Keep this to 120 characters or fewer.'),
    ).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('an incomplete article is not sent', async () => {
    const {user, server, pressButton} = await renderArticleEditor();
    await user.press(screen.getByRole('switch', {name: 'Published'}));

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'To publish, add: a title, a cover, body text.',
    );
    expect(server.listRequests('POST /articles')).toEqual([]);
  });

  test('the list of missing parts shrinks as they are added', async () => {
    const {user} = await renderArticleEditor();
    await user.press(screen.getByRole('switch', {name: 'Published'}));

    await user.paste(screen.getByLabelText('Title'), 'A first yoke');
    await user.paste(screen.getByLabelText('Paragraph'), 'Cast on.');

    expect(
      await screen.findByText('To publish, add: a cover.'),
    ).toBeOnTheScreen();
  });

  test('switching Published off unpublishes the article', async () => {
    const {user, pressButton, findSavedFields} =
      await renderArticleEditor(buildArticle());

    await user.press(screen.getByRole('switch', {name: 'Published'}));
    await pressButton('Save');

    expect(await findSavedFields()).toMatchObject({published: false});
  });
});

describe('a change by another editor', () => {
  test('replacing the newer version saves on its revision', async () => {
    const {pressButton, findSavedFields} = await renderConflict();

    await pressButton('Replace it with mine');

    expect(await findSavedFields()).toMatchObject({
      title: 'Mine',
      expectedRevision: 2,
    });
  });

  test('the newer version can be read first', async () => {
    const {pressButton} = await renderConflict();

    await pressButton('Read the newer version');

    expect(await screen.findByText('Theirs')).toBeOnTheScreen();
    expect(screen.getByText(/^Newer version/)).toBeOnTheScreen();
  });

  test('a deleted article is saved again under a new id', async () => {
    const article = buildArticle();
    const {server, pressButton, findSavedFields} =
      await renderArticleEditor(article);
    server.setHandler('PATCH /articles/:articleId', () =>
      buildErrorResponse(404, 'article_not_found'),
    );

    await pressButton('Save');
    await pressButton('Save as a new article');

    expect(await findSavedFields()).toMatchObject({
      clientId: expect.not.stringMatching(article.id),
      bodyJson: article.bodyJson,
    });
  });

  test('a removed photo is marked in its block', async () => {
    const {server, pressButton} = await renderArticleEditor(
      buildArticle({bodyJson: [buildImage('swatch')]}),
    );
    refuseField(server, 'article_photo_missing', 'bodyJson.0.photoId');

    await pressButton('Save');

    expect(
      await screen.findByText(/^Another editor removed this photo/),
    ).toBeOnTheScreen();
  });
});

test('a confirmed deletion deletes the article', async () => {
  const article = buildArticle();
  const {server, pressButton, waitUntilClosed} =
    await renderArticleEditor(article);

  await pressButton('Delete article');
  await pressButton('Delete');
  await waitUntilClosed();

  expect(server.listRequests(`DELETE /articles/${article.id}`)).toHaveLength(1);
});

test('the preview shows unsaved writing', async () => {
  const {user, pressButton} = await renderArticleEditor();
  await user.paste(screen.getByLabelText('Paragraph'), 'Not saved yet.');

  await pressButton('Preview');

  expect(await screen.findByLabelText('Article text')).toHaveTextContent(
    /<p>Not saved yet\.<\/p>/,
  );
});
