import {getArticleBody} from '../support/articles';
import {buildLongText, scene} from './scene';

const LIST_URL = /\/articles\?/;
const ARTICLE_URL = /\/articles\/[\w-]+$/;

const scrollBy = async (page, distance) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
};

const openArticlesTab = async ({phone, server, t}) => {
  await phone.launchApp(await server.getAccount('firststitch'));
  await phone.openTab(t('common.tabs.Articles'));
};

scene('Articles', async ({phone, server, t, captureScreen}) => {
  await openArticlesTab({phone, server, t});
  await phone.getByText(/Tideline/).waitFor();
  await captureScreen('articles');

  await phone.getByRole('radio', t('articles.filter.pattern_intro')).click();
  await captureScreen('articles-kind');

  await phone.pressButton(t('articles.search'));
  await phone.getByRole('searchbox').fill('wl');
  await phone.getByText(/Harbour/).waitFor({state: 'hidden'});
  await captureScreen('articles-search');

  await phone.getByRole('searchbox').fill('brioche');
  await phone.getByText(t('articles.noMatch.title')).waitFor();
  await captureScreen('articles-no-match');
});

scene('Interview', async ({phone, server, t, page, captureScreen}) => {
  await openArticlesTab({phone, server, t});
  await phone.pressButton(/Tideline/);
  await getArticleBody(page)
    .getByText(/Every design/)
    .waitFor();
  await captureScreen('articles-interview');

  await scrollBy(page, 800);
  await captureScreen('articles-interview-body');

  await scrollBy(page, 10_000);
  await captureScreen('articles-interview-end');
});

scene('Pattern intro', async ({phone, server, t, page, captureScreen}) => {
  await openArticlesTab({phone, server, t});
  await phone.pressButton(/Marram/);
  await getArticleBody(page).getByText(t('articles.facts.title')).waitFor();
  await scrollBy(page, 500);
  await captureScreen('articles-pattern-facts');

  await scrollBy(page, 1350);
  await captureScreen('articles-pattern-list');

  await phone.pressButton(t('articles.textSize.title'));
  await phone.getByRole('radio', t('articles.textSize.extraLarge')).click();
  await captureScreen('articles-text-size');
});

scene('Articles states', async ({phone, server, t, page, captureScreen}) => {
  const stalledRoute = new Promise(resolve => page.route(LIST_URL, resolve));
  await openArticlesTab({phone, server, t});
  await captureScreen('articles-loading');

  await (await stalledRoute).abort();
  await phone.getByText(t('common.loadError.title')).waitFor();
  await captureScreen('articles-error');

  await page.route(LIST_URL, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.pressButton(t('common.retry'));
  await phone.getByText(t('articles.empty.title')).waitFor();
  await captureScreen('articles-empty');
});

scene('Article states', async ({phone, server, t, page, captureScreen}) => {
  const stalledRoute = new Promise(resolve => page.route(ARTICLE_URL, resolve));
  await openArticlesTab({phone, server, t});
  await phone.pressButton(/Tideline/);
  await captureScreen('articles-detail-loading');

  await (await stalledRoute).abort();
  await phone.getByText(t('common.loadError.title')).waitFor();
  await captureScreen('articles-detail-error');

  await page.route(ARTICLE_URL, route =>
    route.fulfill({status: 404, json: {error: {code: 'article_not_found'}}}),
  );
  await phone.pressButton(t('common.retry'));
  await phone.getByText(t('articles.unavailable.title')).waitFor();
  await captureScreen('articles-detail-unavailable');
});

scene('Offline articles', async ({phone, server, t, page, captureScreen}) => {
  await openArticlesTab({phone, server, t});
  await phone.pressButton(/Harbour/);
  await getArticleBody(page).getByText(t('articles.facts.title')).waitFor();
  await phone.setSwitch('isOffline', true);

  await openArticlesTab({phone, server, t});
  await phone.getByText(/Tideline/).waitFor();
  await captureScreen('articles-offline');

  await phone.pressButton(/Harbour/);
  await captureScreen('articles-detail-offline');
});

scene(
  'Long article texts',
  async ({phone, server, t, page, language, captureScreen}) => {
    const title = buildLongText(language, 120);
    await page.route(LIST_URL, async route => {
      const {items} = await (await route.fetch()).json();
      await route.fulfill({
        json: {items: items.map(item => ({...item, title})), nextCursor: null},
      });
    });
    await page.route(ARTICLE_URL, async route => {
      const article = await (await route.fetch()).json();
      await route.fulfill({
        json: {
          ...article,
          title,
          author: null,
          relatedPattern: buildLongText(language, 100),
        },
      });
    });
    await openArticlesTab({phone, server, t});
    await phone.getByText(title).first().waitFor();
    await captureScreen('articles-long');

    await phone.getByText(title).first().click();
    await getArticleBody(page)
      .getByText(/Every design/)
      .waitFor();
    await captureScreen('articles-detail-long');

    await scrollBy(page, 10_000);
    await captureScreen('articles-detail-long-end');
  },
);
