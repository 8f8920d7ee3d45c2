import times from 'lodash/times';

import {
  BLUE_YARN,
  openNewProject,
  openSeededProject,
  scrollDown,
} from './diaryArrangements';
import {buildLongText, scene} from './scene';

scene('Project editor', async ({phone, server, page, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await phone.pressButton(t('common.edit'));
  await captureScreen('diary-editor');

  await scrollDown(page, 2000);
  await captureScreen('diary-editor-end');

  await phone.pressButton(t('works.needle.add'));
  await phone.fillField(t('works.needle.size'), '3,75');
  await captureScreen('diary-editor-needle');

  await phone.pressButton(t('works.needle.save'));
  await phone.pressButton(t('works.yarn.add'));
  await phone.pressButton(/Malabrigo Rios/);
  await captureScreen('diary-editor-yarn');
});

scene('Project editor errors', async ({phone, server, t, captureScreen}) => {
  await phone.launchApp(await server.getAccount());
  await phone.pressButton(t('works.newProject'));
  await phone.pressButton(t('works.needle.add'));
  await phone.fillField(t('works.needle.size'), '45');
  await phone.pressButton(t('works.needle.save'));
  await captureScreen('diary-editor-needle-error');

  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.discard.confirm'));
  await phone.pressButton(t('works.yarn.add'));
  await phone.fillField(t('works.yarn.colorHex'), 'blue');
  await phone.pressButton(t('works.yarn.save'));
  await captureScreen('diary-editor-yarn-errors');

  await phone.pressButton(t('common.close'));
  await captureScreen('diary-editor-yarn-discard');

  await phone.pressButton(t('common.discard.confirm'));
  await phone.pressButton(t('common.save'));
  await captureScreen('diary-editor-errors');
});

scene('Step editor', async ({phone, server, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await phone.pressButton(t('works.step.add'));
  await phone.pressButton(t('common.save'));
  await captureScreen('diary-step-empty');

  await phone.setSwitch('isCameraDenied', true);
  await phone.pressButton(t('works.photos.camera'));
  await captureScreen('diary-step-camera-denied');

  await phone.pickPhotos(t('common.photos.source.library'), [
    'cable-hat-2.jpg',
    'cable-hat-1.jpg',
  ]);
  await phone.fillField(t('works.step.note'), 'Crown decreases start next.');
  await phone.fillField(t('works.step.rows'), '18');
  await captureScreen('diary-step');

  await phone.fillField(t('works.editor.percentDone'), '40');
  await captureScreen('diary-step-percent');

  await phone.pressButton(t('common.save'));
  await captureScreen('diary-step-lower-progress');

  await phone.pressButton(t('common.discard.cancel'));
  await phone.pressButton(t('common.cancel'));
  await captureScreen('diary-step-discard');
});

scene('Failed photo', async ({phone, server, page, t, captureScreen}) => {
  await openNewProject(phone, server, {yarns: [BLUE_YARN]});
  await page.route('/photos', route => route.fulfill({status: 413}), {
    times: 1,
  });
  await phone.pressButton(t('works.step.add'));
  await phone.pickPhotos(t('works.photos.library'), [
    'cable-hat-3.jpg',
    'cable-hat-2.jpg',
    'cable-hat-1.jpg',
  ]);
  await phone
    .getByRole('button', t('works.photos.remove', {position: 3}))
    .waitFor();
  await phone.pressButton(t('common.save'));
  await phone.getByRole('button', t('works.photos.retry')).waitFor();
  await scrollDown(page, 2000);
  await captureScreen('diary-project-failed-photo');

  await phone.pressButton(t('works.step.options'));
  await phone.pressButton(t('works.step.edit'));
  await phone.getByRole('button', t('common.save')).waitFor();
  await captureScreen('diary-step-failed-photo');
});

scene(
  'Step with six photos and the longest note',
  async ({phone, server, page, language, t, captureScreen}) => {
    const account = await server.getAccount();
    const project = await account.createProject();
    const photos = await Promise.all(times(6, () => account.uploadPhoto()));
    await account.createStep(project, {
      note: buildLongText(language, 1000),
      rowsAdded: 10_000,
      photoIds: photos.map(({id}) => id),
    });
    await phone.launchApp(account, `/project/${project.id}`);
    await phone.getByRole('button', t('works.step.options')).waitFor();
    await scrollDown(page, 3000);
    await captureScreen('diary-project-full-step');

    await phone.pressButton(t('works.step.options'));
    await phone.pressButton(t('works.step.edit'));
    await phone.getByRole('button', t('common.save')).waitFor();
    await captureScreen('diary-step-full');
  },
);
