import {buildLongText, scene} from './scene';

const REPORT_URL = /\/reports\/[\d-]+$/;
const HISTORY_URL = /\/reports(\?.*)?$/;

// The seeded account's language is English on the server, which renders the summary.
const KOREAN_SUMMARIES = {
  finisher_fox: '‘Harbour Yoke’ 완성! 마음껏 자랑하세요.',
  speedy_squirrel: '한 주에 537단! 바늘이 날아다녔어요.',
  multitask_octopus: '작품 3개를 오가며 부지런히 떴어요.',
  steady_bear: '‘Harbour Yoke’, 한 코 한 코 꾸준히 떴어요.',
  sleepy_sheep: '푹 쉬어 간 한 주, 바늘은 기다려 줄 거예요.',
};

const reportScene = scene.extend({
  account: async ({server}, provide) =>
    provide(await server.getAccount('wrenwool')),

  /** Opens the seeded account's latest report with `characterKey`, with `fields` replaced. */
  openReport: ({account, phone, page, language, t}, provide) =>
    provide(async (characterKey, fields = {}) => {
      const {items} = await account.sendRequest('GET', '/reports');
      const {weekStart} = items.find(
        item => item.characterKey === characterKey,
      );
      const report = await account.sendRequest('GET', `/reports/${weekStart}`);
      const summary =
        language === 'ko' ? KOREAN_SUMMARIES[characterKey] : report.summary;
      await page.route(REPORT_URL, route =>
        route.fulfill({json: {...report, summary, ...fields}}),
      );

      await phone.launchApp(account, `/report/${weekStart}`);
      await phone.getByText(t(`reports.character.${characterKey}`)).waitFor();
    }),
});

const openHistory = async (phone, t) => {
  await phone.openTab(t('common.tabs.Me'));
  await phone.pressButton(new RegExp(t('reports.history.title')));
};

for (const characterKey of Object.keys(KOREAN_SUMMARIES)) {
  reportScene(
    `Report of ${characterKey}`,
    async ({openReport, captureScreen}) => {
      await openReport(characterKey);
      await captureScreen(`reports-${characterKey.replace('_', '-')}`);
    },
  );
}

reportScene(
  'Report photos, sharing and offline copy',
  async ({openReport, phone, page, t, captureScreen}) => {
    await openReport('finisher_fox');
    await phone.getByText(t('reports.characterIntro')).hover();
    await page.mouse.wheel(0, 2000);
    await captureScreen('reports-photos');

    await phone.pressButton(t('reports.share.open'));
    await captureScreen('reports-share');

    await page.route(REPORT_URL, route => route.abort());
    await page.reload();
    await phone.getByText(t('common.retry')).waitFor();
    await captureScreen('reports-offline');
  },
);

reportScene(
  'Report with the longest title and large numbers',
  async ({openReport, phone, language, t, captureScreen}) => {
    await openReport('steady_bear', {
      summary: buildLongText(language, 85),
      stepsLogged: 1234,
      rowsKnitted: 31_113,
      rowsByDay: [10_000, 1, 0, 9999, 1234, 9870, 9],
      topColorFamily: 'black',
    });
    await phone.getByText(t('reports.topColor')).scrollIntoViewIfNeeded();
    await captureScreen('reports-long');
  },
);

reportScene(
  'Report that is missing, loading or failing',
  async ({account, phone, page, t, captureScreen}) => {
    await phone.launchApp(account, '/report/2099-01-05');
    await phone.getByText(t('reports.missing.title')).waitFor();
    await captureScreen('reports-missing');

    await page.route(REPORT_URL, route => route.abort());
    await phone.pressButton(t('reports.missing.retry'));
    await captureScreen('reports-error');

    await page.route(REPORT_URL, () => {});
    await phone.pressButton(t('common.retry'));
    await captureScreen('reports-loading');
  },
);

reportScene('Report link for a visitor', async ({phone, captureScreen}) => {
  await phone.launchApp(undefined, '/report/2027-01-04');
  await captureScreen('reports-visitor');
});

reportScene(
  'Report history',
  async ({account, phone, page, t, captureScreen}) => {
    await phone.launchApp(account);
    await openHistory(phone, t);
    await captureScreen('reports-history');

    await page.route(HISTORY_URL, route => route.abort());
    await phone.launchApp();
    await openHistory(phone, t);
    await captureScreen('reports-history-offline');
  },
);

reportScene(
  'Report history that is failing or loading',
  async ({account, phone, page, t, captureScreen}) => {
    await page.route(HISTORY_URL, route => route.abort());
    await phone.launchApp(account);
    await phone.openTab(t('common.tabs.Me'));
    await captureScreen('reports-card-error');

    await openHistory(phone, t);
    await captureScreen('reports-history-error');

    await page.route(HISTORY_URL, () => {});
    await phone.pressButton(t('common.retry'));
    await captureScreen('reports-history-loading');
  },
);

reportScene(
  'Before the first report',
  async ({server, phone, t, captureScreen}) => {
    await phone.launchApp(await server.getAccount());
    await phone.setSwitch('isNotificationPromptPending', true);
    await phone.openTab(t('common.tabs.Me'));
    await captureScreen('reports-first-card');

    await openHistory(phone, t);
    await captureScreen('reports-first');
  },
);

reportScene(
  'Notifications denied by the system',
  async ({account, phone, t, captureScreen}) => {
    await phone.launchApp(account);
    await phone.setSwitch('areNotificationsDenied', true);
    await phone.openTab(t('common.tabs.Me'));
    await phone.pressButton(t('me.settings.title'));
    await captureScreen('reports-notifications-denied');
  },
);
