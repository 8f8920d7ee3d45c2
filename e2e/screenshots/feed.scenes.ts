import {buildLongText, scene as baseScene} from './scene';

const FEED_URL = /\/feed(\?|$)/;
const PROJECT_URL = /\/projects\/[\w-]+$/;
const PROFILE_URL = /\/users\/[\w-]+$/;

/** Provides `openFeed`, which opens the tab as the seeded knitter, and the `searchField`. */
const scene = baseScene.extend({
  openFeed: ({phone, server, t}, provide) =>
    provide(async () => {
      await phone.launchApp(await server.getAccount('wrenwool'));
      await phone.openTab(t('common.tabs.Feed'));
    }),

  searchField: ({phone, t}, provide) =>
    provide(phone.getByRole('searchbox', t('feed.search.label'))),
});

const stallRequest = () => {};

const changeResponse = changeJson => async route =>
  route.fulfill({json: changeJson(await (await route.fetch()).json())});

const removeItems = feed => ({...feed, items: [], nextCursor: null});

scene(
  'Feed and search',
  async ({phone, t, openFeed, searchField, captureScreen}) => {
    await openFeed();
    await phone.getByText('mossandmerino').first().waitFor();
    await captureScreen('feed');

    for (const text of ['mohair', 'socks', 'léttlopi yoke', 'cardigan']) {
      await searchField.fill(text);
      await searchField.press('Enter');
    }
    await phone.getByText('The Black Cardigan').first().waitFor();
    await captureScreen('feed-no-photos');

    await searchField.fill('');
    await captureScreen('feed-search-start');

    await searchField.fill('malabirgo');
    await phone.getByText(t('feed.search.noMatch.title')).waitFor();
    await captureScreen('feed-no-matches');
  },
);

scene(
  'Feed filters',
  async ({phone, t, openFeed, searchField, captureScreen}) => {
    await openFeed();
    await searchField.fill('cable');
    await phone.pressButton(t('feed.filters.title'));
    await phone.getByRole('checkbox', 'Malabrigo').click();
    await phone.getByRole('radio', t('knitting.colorFamily.blue')).click();
    await captureScreen('feed-filters');

    await phone.pressButton(t('common.close'));
    await captureScreen('feed-results');
  },
);

scene('Feed menus', async ({phone, t, openFeed, captureScreen}) => {
  const menuLabel = t('feed.card.options', {title: 'Harbour Yoke'});
  await openFeed();
  await phone.pressButton(menuLabel);
  await captureScreen('feed-menu');

  await phone.pressButton(t('feed.flag.action'));
  await phone.getByRole('radio', t('knitting.flagReason.copyright')).click();
  await captureScreen('feed-flag');

  await phone.pressButton(t('common.close'));
  await phone.pressButton(menuLabel);
  await phone.pressButton(t('feed.block.action', {nickname: 'mossandmerino'}));
  await phone.getByText(t('feed.block.message')).waitFor();
  await captureScreen('feed-block');
});

scene('Feed states', async ({phone, page, t, openFeed, captureScreen}) => {
  await page.route(FEED_URL, route => route.abort());
  await openFeed();
  await captureScreen('feed-error');

  await page.route(FEED_URL, stallRequest);
  await phone.pressButton(t('common.retry'));
  await captureScreen('feed-loading');

  await page.route(FEED_URL, changeResponse(removeItems));
  await openFeed();
  await captureScreen('feed-empty');

  await page.unroute(FEED_URL);
  await phone.pressButton(t('feed.empty.refresh'));
  await phone.getByText('mossandmerino').first().waitFor();
  await page.route(FEED_URL, route => route.abort());
  await openFeed();
  await captureScreen('feed-offline');
});

scene(
  'The end of the feed',
  async ({phone, page, t, openFeed, captureScreen}) => {
    const nextPageUrl = /\/feed\?cursor=/;
    await page.route(
      FEED_URL,
      changeResponse(feed => ({...feed, items: feed.items.slice(0, 1)})),
    );
    await page.route(nextPageUrl, route => route.abort());
    await openFeed();
    await phone
      .getByRole('button', t('common.retry'))
      .evaluate(button => button.scrollIntoView());
    await captureScreen('feed-load-more-error');

    await page.route(nextPageUrl, changeResponse(removeItems));
    await phone.pressButton(t('common.retry'));
    await phone.getByText(t('feed.end')).waitFor();
    await captureScreen('feed-end');
  },
);

scene(
  'Feed with the longest texts',
  async ({page, language, openFeed, captureScreen}) => {
    const shortText = buildLongText(language, 200);
    const lengthenCard = card => ({
      ...card,
      owner: {...card.owner, nickname: buildLongText(language, 20)},
      title: buildLongText(language, 60),
      patternName: shortText,
      latestNote: buildLongText(language, 1000),
      yarns: Array(40).fill({...card.yarns[0], brand: shortText}),
      photoIds: [],
      likeCount: 12345,
    });
    await page.route(
      FEED_URL,
      changeResponse(feed => ({...feed, items: feed.items.map(lengthenCard)})),
    );

    await openFeed();
    await captureScreen('feed-long-text');
  },
);

scene(
  "Another knitter's project and page",
  async ({phone, page, openFeed, captureScreen}) => {
    await openFeed();
    await phone.getByText('Harbour Yoke').first().click();
    await phone.getByRole('heading', 'Harbour Yoke').waitFor();
    await captureScreen('feed-project');

    await page.mouse.move(150, 300);
    await page.mouse.wheel(0, 700);
    await captureScreen('feed-project-timeline');

    await phone.pressButton('mossandmerino');
    await captureScreen('feed-knitter');
  },
);

scene(
  "States of another knitter's project and page",
  async ({phone, page, t, openFeed, captureScreen}) => {
    const captureLinkedScreen = async (linkText, name) => {
      await phone.getByText(linkText).first().click();
      await captureScreen(name);
      await phone.pressButton(t('common.back'));
    };
    await openFeed();

    await page.route(PROJECT_URL, route =>
      route.fulfill({status: 404, json: {error: {code: 'project_not_found'}}}),
    );
    await captureLinkedScreen('Harbour Yoke', 'feed-project-unavailable');

    await page.route(PROJECT_URL, stallRequest);
    await captureLinkedScreen('Harbour Yoke', 'feed-project-loading');

    const noCounts = {projectCount: 0, finishedCount: 0, likeCount: 0};
    await page.route(
      PROFILE_URL,
      changeResponse(profile => ({...profile, ...noCounts})),
    );
    await page.route(/\/users\/.+\/projects/, route =>
      route.fulfill({json: {items: [], nextCursor: null}}),
    );
    await captureLinkedScreen('mossandmerino', 'feed-knitter-empty');

    await page.route(PROFILE_URL, stallRequest);
    await captureLinkedScreen('mossandmerino', 'feed-knitter-loading');
  },
);
