import {getArticleBody} from '../support/articles';
import {buildLongText, scene} from './scene';

const LIST_URL = /\/editor\/articles/;
const ARTICLE_URL = /\/articles\/[\w-]+$/;

const openEditorArea = async ({phone, server, t}) => {
  await phone.launchApp(await server.getAccount('marlowe'));
  await phone.openTab(t('common.tabs.Me'));
  await phone.getByText(t('me.editorArea')).click();
};

const failSaves = (page, status, error) =>
  page.route(ARTICLE_URL, route =>
    route.request().method() === 'PATCH'
      ? route.fulfill({status, json: {error}})
      : route.fallback(),
  );

const scrollToCenter = locator =>
  locator
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));

scene(
  'Editor area',
  async ({phone, server, t, page, language, captureScreen}) => {
    await page.route(LIST_URL, async route => {
      const [first, ...items] = (await (await route.fetch()).json()).items;
      const draft = {
        ...first,
        title: buildLongText(language, 120),
        published: false,
      };
      await route.fulfill({json: {items: [draft, ...items], nextCursor: null}});
    });
    await openEditorArea({phone, server, t});
    await phone.getByText(/Harbour/).waitFor();
    await captureScreen('editorial-area');

    await phone.pressButton(t('editorial.newArticle'));
    await captureScreen('editorial-new');

    await phone.getByRole('switch', t('editorial.published')).click();
    await captureScreen('editorial-incomplete');

    await phone.pressButton(t('editorial.block.add'));
    await captureScreen('editorial-add-block');

    await openEditorArea({phone, server, t});
    await phone.getByText(/Harbour/).waitFor();
    await captureScreen('editorial-area-unsaved');

    await phone.getByText(t('articles.untitled')).click();
    await captureScreen('editorial-restored');

    await phone.pressButton(t('common.cancel'));
    await captureScreen('editorial-discard');
  },
);

scene('Editor area states', async ({phone, server, t, page, captureScreen}) => {
  const stalledRoute = new Promise(resolve => page.route(LIST_URL, resolve));
  await openEditorArea({phone, server, t});
  await captureScreen('editorial-area-loading');

  await (await stalledRoute).abort();
  await phone.getByText(t('common.loadError.title')).waitFor();
  await captureScreen('editorial-area-error');

  await page.route(LIST_URL, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.pressButton(t('common.retry'));
  await phone.getByText(t('editorial.empty.title')).waitFor();
  await captureScreen('editorial-area-empty');
});

scene('Article editor', async ({phone, server, t, page, captureScreen}) => {
  await openEditorArea({phone, server, t});
  await phone.pressButton(/Tideline/);
  await phone.getByText(t('editorial.photo.changeCover')).waitFor();
  await captureScreen('editorial-editor');

  await phone.pressButton(t('editorial.block.delete', {position: 2}));
  const answer = phone
    .getByRole('textbox', t('editorial.field.answer'))
    .first();
  await answer.dblclick({position: {x: 12, y: 12}});
  await scrollToCenter(answer);
  await captureScreen('editorial-formatting');

  await phone.getByRole('checkbox', t('editorial.format.url')).click();
  await phone.fillField(t('editorial.link.address'), 'tideline');
  await phone.pressButton(t('editorial.link.save'));
  await captureScreen('editorial-link');
  await phone.pressButton(t('common.close'));

  await scrollToCenter(phone.getByText(t('editorial.photo.change')));
  await captureScreen('editorial-image-block');

  await phone.pressButton(
    t('common.removeItem', {label: t('editorial.list.item', {position: 2})}),
  );
  await scrollToCenter(phone.getByText(t('editorial.list.addItem')));
  await captureScreen('editorial-list-block');

  await scrollToCenter(phone.getByText(t('editorial.delete.action')));
  await captureScreen('editorial-editor-end');

  await phone.pressButton(t('editorial.delete.action'));
  await captureScreen('editorial-delete');
  await phone.pressButton(t('common.close'));

  await phone.pressButton(t('editorial.preview.open'));
  await getArticleBody(page)
    .getByText(/Every design/)
    .waitFor();
  await captureScreen('editorial-preview');
});

scene(
  'Article editor states',
  async ({phone, server, t, page, language, captureScreen}) => {
    const stalledRoute = new Promise(resolve =>
      page.route(ARTICLE_URL, resolve),
    );
    await openEditorArea({phone, server, t});
    await phone.pressButton(/Harbour/);
    await captureScreen('editorial-editor-loading');

    await (
      await stalledRoute
    ).fulfill({status: 404, json: {error: {code: 'article_not_found'}}});
    await phone.getByText(t('editorial.deletedElsewhere.title')).waitFor();
    await captureScreen('editorial-editor-not-found');

    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('editorial.newArticle'));
    await phone.fillField(
      t('editorial.field.title'),
      buildLongText(language, 121),
    );
    const paragraph = phone.getByRole(
      'textbox',
      t('editorial.blockType.paragraph'),
    );
    await paragraph.fill(buildLongText(language, 80));
    await paragraph.press('ControlOrMeta+a');
    await phone.getByRole('checkbox', t('editorial.format.isItalic')).click();
    await phone.pressButton(t('common.save'));
    await scrollToCenter(phone.getByText(t('articles.kind.interview')));
    await captureScreen('editorial-editor-long');
  },
);

scene(
  'Failed article saves',
  async ({phone, server, t, page, captureScreen}) => {
    await openEditorArea({phone, server, t});
    await phone.pressButton(/Harbour/);
    await scrollToCenter(phone.getByText(t('articles.facts.needles')));
    await captureScreen('editorial-facts-block');

    await failSaves(page, 409, {code: 'article_conflict'});
    await phone.pressButton(t('common.save'));
    await phone.getByText(t('editorial.conflict.title')).waitFor();
    await captureScreen('editorial-conflict');

    await failSaves(page, 422, {
      code: 'article_photo_missing',
      fields: {coverPhotoId: 'deleted'},
    });
    await phone.pressButton(t('editorial.conflict.replace'));
    await scrollToCenter(phone.getByText(t('editorial.photo.missing')));
    await captureScreen('editorial-save-failed');

    await failSaves(page, 404, {code: 'article_not_found'});
    await phone.pressButton(t('common.save'));
    await phone.getByText(t('editorial.deletedElsewhere.title')).waitFor();
    await captureScreen('editorial-deleted-elsewhere');
  },
);
