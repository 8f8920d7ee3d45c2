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

scene(
  'States of the Top 20',
  async ({openExplore, phone, page, t, captureScreen}) => {
    const captureRanking = async name => {
      await phone.pressButton(t('explore.projects.showTop20'));
      await captureScreen(name);
      await phone.pressButton(t('common.back'));
    };
    await openExplore();
    await phone.getByText('Malabrigo').waitFor();

    await page.route('/explore', route => route.abort());
    await captureRanking('explore-top-20-offline');

    await page.route('/explore', route => route.fulfill({json: buildTrends()}));
    await captureRanking('explore-top-20-empty');
  },
);

// The screen opens with Explore's response, so it has no data only after a change of user.
scene(
  'The Top 20 after a sign-in',
  async ({phone, page, server, t, captureScreen}) => {
    const {session} = await server.getAccount('firststitch');
    const user = {...session.user, ...phone.profileOverrides};
    await page.route('/auth/code', route => route.fulfill({json: {}}));
    await page.route('/auth/verify', route =>
      route.fulfill({json: {...session, user}}),
    );
    await phone.launchApp();
    await phone.pressButton(t('auth.browse'));
    await phone.openTab(t('common.tabs.Explore'));
    await phone.pressButton(t('explore.projects.showTop20'));
    await phone.pressButton(/Harbour Yoke/);
    await phone.pressButton(t('works.detail.options'));
    await phone.pressButton(t('feed.flag.action'));

    await page.route('/explore', route => route.abort());
    await phone.fillField(t('auth.email'), user.email);
    await phone.pressButton(t('auth.sendCode'));
    await phone.fillField(t('auth.code.label'), '123456');
    await phone.getByRole('heading', 'Harbour Yoke').waitFor();
    await phone.pressButton(t('common.back'));
    await captureScreen('explore-top-20-error');

    await page.route('/explore', () => {});
    await phone.pressButton(t('common.retry'));
    await captureScreen('explore-top-20-loading');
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
