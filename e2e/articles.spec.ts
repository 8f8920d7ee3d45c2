import {buildImage, buildParagraph} from '../dev/testing/exampleArticles';
import {createArticle, getArticleBody} from './support/articles';
import {expect, test as baseTest} from './support/fixtures';

const test = baseTest.extend({
  editor: async ({server}, provide) =>
    provide(await server.getAccount('marlowe', {role: 'editor'})),
});

const openEditorArea = async (phone, editor) => {
  await phone.launchApp(editor);
  await phone.openTab('Me');
  await phone.pressButton('Editor area');
};

const readAsVisitor = async (phone, editor, fields) => {
  const article = await createArticle(editor, {published: true, ...fields});
  await phone.launchApp(undefined, `/article/${article.id}`);
};

test('a knitter has no editor area on Me', async ({phone, knitter}) => {
  await phone.launchApp(knitter);

  await phone.openTab('Me');

  await expect(phone.getByText('wrenwool')).toBeVisible();
  await expect(phone.getByText('Editor area')).toBeHidden();
});

test('an article that an editor publishes appears in Articles', async ({
  phone,
  editor,
}) => {
  await phone.launchApp(editor);
  await phone.openTab('Articles');
  await phone.getByText('Stories are on the needles').waitFor();
  await phone.openTab('Me');
  await phone.pressButton('Editor area');

  await phone.pressButton('New article');
  await phone.fillField('Title', 'A winter of mittens');
  await phone.fillField('Paragraph', 'Cast on loosely.');
  await phone.pressButton('Add cover');
  await phone.pickPhotos('Choose from library');
  await phone.getByText('Change cover').waitFor();
  await phone.getByRole('switch', 'Published').click();
  await phone.pressButton('Save');
  await phone.pressButton('Back');
  await phone.openTab('Articles');

  await expect(phone.getByText('A winter of mittens')).toBeVisible();
});

test('the preview shows a selected word in bold', async ({
  phone,
  editor,
  page,
}) => {
  await openEditorArea(phone, editor);
  await phone.pressButton('New article');
  await phone.fillField('Paragraph', 'Always swatch.');

  await phone
    .getByRole('textbox', 'Paragraph')
    .dblclick({position: {x: 12, y: 12}});
  await phone.getByRole('checkbox', 'Bold').click();
  await phone.pressButton('Preview');

  await expect(getArticleBody(page).locator('strong')).toHaveText('Always');
});

test('the preview gives a photo that is not uploaded yet its own proportions', async ({
  phone,
  editor,
  page,
}) => {
  await openEditorArea(phone, editor);
  await phone.pressButton('New article');
  await phone.pressButton('Add block');
  await phone.pressButton('Image');
  await phone.pickPhotos('Choose from library', ['article-2.jpg']);
  await phone.getByText('Change photo').waitFor();

  await phone.pressButton('Preview');

  await expect(getArticleBody(page).getByRole('button')).toHaveCSS(
    'aspect-ratio',
    '1.5 / 1',
  );
});

test('a moved block stays at its position on the screen', async ({
  phone,
  editor,
}) => {
  const bodyJson = [20, 20, 10, 1, 20, 20].map(count =>
    buildParagraph('Knit one, purl one. '.repeat(count)),
  );
  await createArticle(editor, {bodyJson});
  await openEditorArea(phone, editor);
  await phone.pressButton(/A winter of mittens/);
  const button = phone.getByRole('button', 'Move block 4 up');
  await button.click({trial: true});
  const expectedBox = await button.boundingBox();

  await button.click();

  await expect
    .poll(() => phone.getByRole('button', 'Move block 3 up').boundingBox())
    .toEqual(expectedBox);
});

test('replacing the newer version of another editor saves over it', async ({
  phone,
  editor,
  server,
}) => {
  const {id} = await createArticle(editor);
  const otherEditor = await server.getAccount('juniper', {role: 'editor'});
  await openEditorArea(phone, editor);
  await phone.pressButton(/A winter of mittens/);
  await phone.fillField('Title', 'Mine');
  await otherEditor.sendRequest('PATCH', `/articles/${id}`, {
    data: {expectedRevision: 1, title: 'Theirs'},
  });

  await phone.pressButton('Save');
  await phone.pressButton('Replace it with mine');

  await expect
    .poll(() => editor.sendRequest('GET', `/articles/${id}`))
    .toMatchObject({title: 'Mine', revision: 3});
});

test('an article that another editor deleted is saved again with a new cover', async ({
  phone,
  editor,
}) => {
  const {id} = await createArticle(editor);
  await openEditorArea(phone, editor);
  await phone.pressButton(/A winter of mittens/);
  await phone.fillField('Title', 'Mine');
  await editor.sendRequest('DELETE', `/articles/${id}`);

  await phone.pressButton('Save');
  await phone.pressButton('Save as a new article');
  await phone.getByText(/^Another editor removed this photo/).waitFor();
  await phone.pressButton('Change cover');
  await phone.pickPhotos('Choose from library');
  await phone
    .getByText(/^Another editor removed this photo/)
    .waitFor({state: 'hidden'});
  await phone.pressButton('Save');

  await expect
    .poll(() => editor.sendRequest('GET', '/editor/articles'))
    .toMatchObject({items: [{title: 'Mine'}]});
});

test('saving again after a lost response leaves one article with the latest title', async ({
  phone,
  editor,
  page,
}) => {
  await openEditorArea(phone, editor);
  await page.route(
    '/articles',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.pressButton('New article');
  await phone.fillField('Title', 'First attempt');
  await phone.pressButton('Save');
  await phone.getByText('Finish later').waitFor();

  await phone.fillField('Title', 'Second attempt');
  await phone.pressButton('Save');

  await expect
    .poll(() => editor.sendRequest('GET', '/editor/articles'))
    .toMatchObject({items: [{title: 'Second attempt'}]});
});

test('markup in an article stays text', async ({phone, editor, page}) => {
  const markup =
    '"><script>alert(\'purl\')</script><a href="javascript:alert(1)">knit</a>';

  await readAsVisitor(phone, editor, {
    title: markup,
    bodyJson: [buildParagraph(markup)],
  });

  await expect(phone.getByRole('heading', markup)).toBeVisible();
  await expect(getArticleBody(page).locator('body')).toHaveText(markup);
});

test('the web view is as high as the article', async ({
  phone,
  editor,
  page,
}) => {
  const bodyJson = [buildParagraph('Knit one, purl one. '.repeat(200))];

  await readAsVisitor(phone, editor, {bodyJson});

  const getOverflow = () =>
    getArticleBody(page)
      .locator('body')
      .evaluate(body => Math.abs(body.offsetHeight - window.innerHeight));
  await expect.poll(getOverflow).toBeLessThanOrEqual(1);
});

test('pressing an image opens it in the photo viewer', async ({
  phone,
  editor,
  page,
}) => {
  const photo = await editor.uploadPhoto();
  await readAsVisitor(phone, editor, {
    bodyJson: [buildImage(photo.id, {altText: 'Blue cables'})],
  });
  await page.locator('img').nth(1).waitFor();

  await getArticleBody(page).getByRole('button', {name: 'Blue cables'}).click();

  await expect(phone.getByText('2 of 2')).toBeVisible();
});

test('pressing a link opens it outside the app', async ({
  phone,
  editor,
  page,
  context,
}) => {
  const expectedUrl = 'https://example.com/harbour-yoke';
  await context.route('https://example.com/**', route =>
    route.fulfill({body: 'Pattern page'}),
  );
  await readAsVisitor(phone, editor, {
    bodyJson: [buildParagraph('Pattern page', {url: expectedUrl})],
  });
  const popup = context.waitForEvent('page');

  await getArticleBody(page).getByRole('link').click();

  await expect(await popup).toHaveURL(expectedUrl);
});

test('the related pattern opens the Feed with the projects that its card counts', async ({
  phone,
  editor,
  knitter,
}) => {
  await knitter.createProject({
    title: 'Public yoke',
    patternName: 'Harbour Yoke',
    visibility: 'public',
  });
  await knitter.createProject({
    title: 'Private yoke',
    patternName: 'Harbour Yoke',
  });
  await knitter.createProject({title: 'Public socks', visibility: 'public'});
  const article = await createArticle(editor, {
    published: true,
    relatedPattern: 'Harbour Yoke',
  });
  await phone.launchApp(knitter, `/article/${article.id}`);

  await phone.getByText('See 1 project in the feed').click();

  await expect(phone.getByText(/^(Public|Private) \w+$/)).toHaveText([
    'Public yoke',
  ]);
});
