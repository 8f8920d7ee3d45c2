import {
  buildBrandTrend,
  buildColorTrend,
  buildTrends,
} from '../../dev/testing/exampleTrends';
import {buildLongText, scene as baseScene} from './scene';

const scene = baseScene.extend({
  openExplore: ({phone, server, t}, provide) =>
    provide(async () => {
      await phone.launchApp(await server.getAccount('firststitch'));
      await phone.openTab(t('common.tabs.Explore'));
    }),
});

const scrollToHeading = (phone, name) =>
  phone
    .getByRole('heading', name)
    .evaluate(heading => heading.scrollIntoView());

scene('Explore', async ({openExplore, phone, t, captureScreen}) => {
  await openExplore();
  await phone.getByText('Malabrigo').waitFor();
  await captureScreen('explore');

  await scrollToHeading(phone, t('explore.brands.title'));
  await captureScreen('explore-brands');

  await scrollToHeading(phone, t('explore.colors.title'));
  await captureScreen('explore-colors');

  await phone.pressButton(t('explore.projects.showTop20'));
  await captureScreen('explore-top-20');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('explore.method.title'));
  await captureScreen('explore-counting');
});

scene('Explore while loading', async ({openExplore, page, captureScreen}) => {
  await page.route('/explore', () => {});
  await openExplore();
  await captureScreen('explore-loading');
});

scene(
  'Explore without a connection',
  async ({openExplore, phone, page, t, captureScreen}) => {
    await page.route('/explore', route => route.abort());
    await openExplore();
    await phone.getByText(t('common.loadError.title')).waitFor();
    await captureScreen('explore-error');

    await page.unroute('/explore');
    await phone.pressButton(t('common.retry'));
    await phone.getByText('Malabrigo').waitFor();
    await page.route('/explore', route => route.abort());
    await openExplore();
    await phone.getByText('Malabrigo').waitFor();
    await captureScreen('explore-offline');
  },
);

scene(
  'Explore in a young community',
  async ({openExplore, phone, page, t, captureScreen}) => {
    await page.route('/explore', route => route.fulfill({json: buildTrends()}));
    await openExplore();
    await phone.getByText(t('explore.empty.title')).waitFor();
    await captureScreen('explore-empty');

    const json = buildTrends({
      brands: [
        buildBrandTrend({projectCount: 3}),
        buildBrandTrend({rank: 2, name: 'Alder Yarns'}),
      ],
      colors: [
        buildColorTrend({projectCount: 3, share: 0.75}),
        buildColorTrend({rank: 2, family: 'yellow', share: 0.25}),
      ],
    });
    await page.route('/explore', route => route.fulfill({json}));
    await openExplore();
    await phone.getByText('Alder Yarns').waitFor();
    await captureScreen('explore-young');
  },
);

scene(
  'Explore with long texts',
  async ({openExplore, phone, page, request, t, language, captureScreen}) => {
    const json = await (await request.get('/explore')).json();
    Object.assign(json.projects[0], {
      title: buildLongText(language, 60),
      recentLikeCount: 12840,
    });
    json.projects[0].owner.nickname = buildLongText(language, 20);
    Object.assign(json.brands[0], {
      name: buildLongText(language, 200),
      projectCount: 21400,
      rankChange: 128,
    });
    await page.route('/explore', route => route.fulfill({json}));

    await openExplore();
    await phone.getByText('Sandnes Garn').waitFor();
    await captureScreen('explore-long');

    await phone.pressButton(t('explore.projects.showTop20'));
    await captureScreen('explore-top-20-long');
  },
);

scene('Trending searches', async ({openExplore, phone, t, captureScreen}) => {
  await openExplore();
  await phone.openTab(t('common.tabs.Feed'));
  await phone.getByRole('searchbox').click();
  await phone.getByText(t('explore.trending.title')).waitFor();
  await captureScreen('explore-trending');

  await phone.getByText('Malabrigo').click();
  await captureScreen('explore-filtered-feed');
});
