import {
  getTimeDaysAgo,
  openNewProject,
  openSeededProject,
  OWN_PROJECTS_URL,
} from './diaryArrangements';
import {scene} from './scene';

const countRows = (phone, t, rowCount) =>
  phone
    .getByRole('button', new RegExp(t('diaryTools.counter.tap')))
    .click({clickCount: rowCount});

const openCalendar = async (phone, t) => {
  await phone.openTab(t('common.tabs.Me'));
  await phone.pressButton(new RegExp(t('diaryTools.calendar.title')));
};

scene('Row counter', async ({phone, server, page, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await phone.pressButton(t('works.detail.countRows'));
  await captureScreen('diary-counter-start');

  await phone.pressButton(t('diaryTools.repeat.add'));
  await phone.fillField(t('diaryTools.repeat.length'), '8');
  await phone.fillField(t('diaryTools.repeat.rowsDone'), '4');
  await captureScreen('diary-counter-repeat');

  await phone.pressButton(t('diaryTools.repeat.save'));
  await page.clock.setSystemTime(getTimeDaysAgo(1));
  await countRows(phone, t, 4);
  await page.clock.setSystemTime(getTimeDaysAgo(0));
  await countRows(phone, t, 3);
  await captureScreen('diary-counter');

  await phone.pressButton(t('diaryTools.counter.correctRow', {rowNumber: 131}));
  await phone.fillField(t('works.editor.rowsDone'), '120');
  await captureScreen('diary-counter-correction');

  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('diaryTools.counter.logCount', {count: 7}));
  await captureScreen('diary-counter-days');

  await phone.pressButton(new RegExp(t('common.yesterday')));
  await phone.getByRole('button', t('common.save')).waitFor();
  await captureScreen('diary-counter-step');

  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('common.back'));
  await captureScreen('diary-project-unlogged-rows');
});

scene(
  'Row counter of a deleted project',
  async ({phone, server, t, captureScreen}) => {
    const {account, project} = await openNewProject(phone, server);
    await phone.pressButton(t('works.detail.countRows'));
    await captureScreen('diary-counter-without-total');

    await account.sendRequest('DELETE', `/projects/${project.id}`);
    await phone.moveToForeground();
    await phone.getByText(t('diaryTools.counter.projectDeleted')).waitFor();
    await captureScreen('diary-counter-deleted');
  },
);

scene('Diary calendar', async ({phone, server, page, t, captureScreen}) => {
  await phone.launchApp(await server.getAccount('wrenwool'));
  await page.waitForLoadState('networkidle');
  await openCalendar(phone, t);
  await captureScreen('diary-calendar');

  await phone.setSwitch('isOffline', true);
  await phone.pressButton(t('diaryTools.calendar.previousMonth'));
  await captureScreen('diary-calendar-offline');

  await phone.pressButton(t('diaryTools.calendar.addStep'));
  await captureScreen('diary-calendar-project-picker');
});

scene(
  'Diary calendar without data',
  async ({phone, server, page, t, captureScreen}) => {
    const account = await server.getAccount();
    const stalledRoute = new Promise(resolve =>
      page.route(OWN_PROJECTS_URL, resolve, {times: 1}),
    );
    await phone.launchApp(account);
    await openCalendar(phone, t);
    await captureScreen('diary-calendar-loading');

    await phone.setSwitch('isOffline', true);
    await (await stalledRoute).abort();
    await captureScreen('diary-calendar-error');

    await phone.setSwitch('isOffline', false);
    await phone.getByText(t('diaryTools.calendar.empty')).waitFor();
    await captureScreen('diary-calendar-empty');

    await account.createProject();
    await phone.moveToForeground();
    await phone.getByText(t('diaryTools.calendar.emptyDay')).waitFor();
    await captureScreen('diary-calendar-without-steps');
  },
);
