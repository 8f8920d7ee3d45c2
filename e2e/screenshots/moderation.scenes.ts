import {
  buildPage,
  buildProjectCard,
  buildUserSummary,
} from '../../dev/testing/exampleData';
import {buildFlaggedProject} from '../../dev/testing/exampleTrends';
import {buildLongText, scene as baseScene} from './scene';

const scene = baseScene.extend({
  openQueue: ({phone, server, t}, provide) =>
    provide(async () => {
      await phone.launchApp(await server.getAccount('marlowe'));
      await phone.openTab(t('common.tabs.Me'));
      await phone.getByText(t('me.editorArea')).click();
      await phone.getByRole('radio').nth(1).click();
    }),
});

const replaceQueue = (page, items) =>
  page.route('/flags*', route =>
    route.fulfill({json: {...buildPage(items), totalCount: items.length}}),
  );

scene('Reported and Hidden', async ({openQueue, phone, t, captureScreen}) => {
  await openQueue();
  await phone.getByText('Beanies for sale').waitFor();
  await captureScreen('moderation-reported');

  await phone.pressButton(t('moderation.hide.action'));
  await captureScreen('moderation-hide');

  await phone.pressButton(t('common.cancel'));
  await phone.getByRole('radio').last().click();
  await phone.getByText('Scarves at half price').waitFor();
  await captureScreen('moderation-hidden');
});

scene(
  'The owner of a hidden project',
  async ({phone, server, captureScreen}) => {
    await phone.launchApp(await server.getAccount('hatdeals'));
    await phone.pressButton(/Scarves at half price/);
    await captureScreen('moderation-owner');
  },
);

scene('The queue while loading', async ({openQueue, page, captureScreen}) => {
  await page.route('/flags*', () => {});
  await openQueue();
  await captureScreen('moderation-loading');
});

scene(
  'The queue without a connection',
  async ({openQueue, page, captureScreen}) => {
    await page.route('/flags*', route => route.abort());
    await openQueue();
    await captureScreen('moderation-error');
  },
);

scene('Empty lists', async ({openQueue, phone, page, captureScreen}) => {
  await replaceQueue(page, []);
  await page.route('/projects/hidden*', route =>
    route.fulfill({json: buildPage([])}),
  );
  await openQueue();
  await captureScreen('moderation-empty');

  await phone.getByRole('radio').last().click();
  await captureScreen('moderation-hidden-empty');
});

scene(
  'The queue with long texts',
  async ({openQueue, page, language, captureScreen}) => {
    const project = buildProjectCard({
      title: buildLongText(language, 60),
      owner: buildUserSummary({nickname: buildLongText(language, 20)}),
    });
    const reasons = [
      {
        reason: 'inappropriate',
        flagCount: 1200,
        notes: [buildLongText(language, 200), buildLongText(language, 30)],
      },
      {reason: 'other', flagCount: 1, notes: []},
    ];
    await replaceQueue(page, [
      buildFlaggedProject({project, reasons, flagCount: 1201}),
    ]);
    await openQueue();
    await captureScreen('moderation-long');
  },
);
