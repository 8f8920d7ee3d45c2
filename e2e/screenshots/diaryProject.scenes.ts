import {
  BLUE_YARN,
  openNewProject,
  openSeededProject,
  OWN_PROJECTS_URL,
  scrollDown,
} from './diaryArrangements';
import {buildLongText, scene} from './scene';

scene('Project detail', async ({phone, server, page, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await captureScreen('diary-project');

  await phone.pressButton(t('works.detail.options'));
  await captureScreen('diary-project-menu');

  await phone.pressButton(t('works.deleteProject.action'));
  await phone.getByRole('button', t('common.delete')).waitFor();
  await captureScreen('diary-project-delete');

  await phone.pressButton(t('common.cancel'));
  await phone.getByRole('button', t('common.edit')).waitFor();
  await scrollDown(page, 830);
  await captureScreen('diary-project-timeline');

  await phone.pressButton(t('works.step.options'));
  await captureScreen('diary-project-step-menu');
});

scene('Photo viewer', async ({phone, server, page, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Cable Hat');
  await phone.pressButton(t('works.photos.openCover'));
  await captureScreen('diary-viewer');

  await phone.pressButton(t('common.close'));
  await page.route('**/photos/*', route => route.abort());
  await phone.setSwitch('isOffline', true);
  await phone.pressButton(t('works.photos.openCover'));
  await phone.getByRole('checkbox', t('works.cover.use')).click();
  await captureScreen('diary-viewer-offline');
});

scene('Finished project', async ({phone, server, captureScreen}) => {
  await openSeededProject(phone, server, 'Harbour Yoke');
  await captureScreen('diary-project-finished');
});

scene('Frogged project', async ({phone, server, page, t, captureScreen}) => {
  await openSeededProject(phone, server, 'Rosewater Shawl');
  await captureScreen('diary-project-frogged');

  await phone.setSwitch('isOffline', true);
  await phone.pressButton(t('diaryTools.restart.action'));
  await captureScreen('diary-project-restart');

  await phone.pressButton(t('diaryTools.restart.confirm'));
  await phone.getByRole('button', t('works.detail.countRows')).waitFor();
  await scrollDown(page, 600);
  await captureScreen('diary-project-restarted');
});

scene('Offer to finish', async ({phone, server, t, captureScreen}) => {
  await openNewProject(phone, server, {rowsTotal: 40, yarns: [BLUE_YARN]});
  await captureScreen('diary-project-without-steps');

  await phone.pressButton(t('works.step.add'));
  await phone.fillField(t('works.step.rows'), '40');
  await phone.pressButton(t('common.save'));
  await phone.getByRole('button', t('diaryTools.finishOffer.cancel')).waitFor();
  await captureScreen('diary-project-finish-offer');

  await phone.pressButton(t('diaryTools.finishOffer.cancel'));
  await captureScreen('diary-project-complete');
});

scene(
  'Hidden project with the longest texts',
  async ({phone, server, page, language, t, captureScreen}) => {
    await page.route(OWN_PROJECTS_URL, async route => {
      const json = await (await route.fetch()).json();
      Object.assign(json.items[0], {
        hidden: true,
        hiddenReasons: ['copyright'],
      });
      await route.fulfill({json});
    });
    const longText = buildLongText(language, 200);
    await openNewProject(phone, server, {
      title: buildLongText(language, 60),
      patternName: longText,
      patternDesigner: longText,
      yarns: [{...BLUE_YARN, brand: longText, colorFamily: 'multi'}],
      rowsDone: 888_888,
      rowsTotal: 1_000_000,
    });
    await captureScreen('diary-project-hidden-long');

    await phone.pressButton(t('works.detail.countRows'));
    await captureScreen('diary-counter-long');

    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('common.back'));
    await captureScreen('diary-works-long');
  },
);
