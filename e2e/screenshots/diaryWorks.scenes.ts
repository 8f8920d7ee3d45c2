import {
  BLUE_YARN,
  openNewProject,
  openSeededProject,
  OWN_PROJECTS_URL,
  scrollDown,
} from './diaryArrangements';
import {scene} from './scene';

scene('Works', async ({phone, server, t, captureScreen}) => {
  await phone.launchApp(await server.getAccount('wrenwool'));
  await phone.getByText('Cable Hat').waitFor();
  await captureScreen('diary-works');

  await phone.pressButton(t('works.search'));
  await phone.getByRole('searchbox', t('works.search')).fill('malabrigo');
  await phone
    .getByRole('radio', new RegExp(t('knitting.status.finished')))
    .click();
  await captureScreen('diary-works-search');

  await phone.getByRole('searchbox', t('works.search')).fill('qiviut');
  await captureScreen('diary-works-no-match');
});

scene('Works without data', async ({phone, server, page, t, captureScreen}) => {
  const stalledRoute = new Promise(resolve =>
    page.route(OWN_PROJECTS_URL, resolve, {times: 1}),
  );
  await phone.launchApp(await server.getAccount());
  await captureScreen('diary-works-loading');

  await phone.setSwitch('isOffline', true);
  await (await stalledRoute).abort();
  await captureScreen('diary-works-error');

  await phone.setSwitch('isOffline', false);
  await phone.getByText(t('works.empty.title')).waitFor();
  await captureScreen('diary-works-empty');
});

scene('Works for a visitor', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getByRole('textbox').waitFor();
  // Sign-in opens by itself only on the first launch.
  await phone.launchApp();
  await phone.openTab(t('common.tabs.Works'));
  await captureScreen('diary-works-visitor');
});

scene('Works offline', async ({phone, server, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await phone.setSwitch('isOffline', true);
  await phone.getByRole('switch', t('works.share')).click();
  await phone.pressButton(t('works.step.add'));
  await phone.fillField(t('works.step.rows'), '6');
  await phone.pressButton(t('common.save'));
  await phone.getByRole('button', t('common.edit')).waitFor();
  await scrollDown(phone.page, 160);
  await captureScreen('diary-project-offline');

  await phone.pressButton(t('common.back'));
  await captureScreen('diary-works-offline');
});

scene('Rejected writes', async ({phone, server, page, t, captureScreen}) => {
  const {account, project} = await openNewProject(phone, server);
  await account.createProject({title: 'Sunday Socks', yarns: [BLUE_YARN]});
  await phone.setSwitch('isOffline', true);
  await phone.pressButton(t('works.step.add'));
  await phone.pickPhotos(t('works.photos.library'));
  await phone.fillField(t('works.step.note'), 'Crown decreases start next.');
  await phone.fillField(t('works.step.rows'), '18');
  await phone.pressButton(t('common.save'));
  await phone.pressButton(t('common.back'));
  await account.sendRequest('DELETE', `/projects/${project.id}`);
  await phone.setSwitch('isOffline', false);
  await phone.getByText('Sunday Socks').waitFor();
  await page.getByRole('alert').waitFor({state: 'hidden'});
  await captureScreen('diary-rejected-notice');

  await phone.pressButton(new RegExp(t('works.rejected.count', {count: 1})));
  await captureScreen('diary-rejected');

  await phone.pressButton(t('works.rejected.open'));
  await captureScreen('diary-rejected-project-picker');

  await phone.pressButton(/Sunday Socks/);
  await phone.pressButton(t('common.save'));
  await phone.getByText(t('works.rejected.empty.title')).waitFor();
  await captureScreen('diary-rejected-empty');
});
