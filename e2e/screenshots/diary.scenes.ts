import {scene} from './scene';

scene(
  'Works and Project detail',
  async ({phone, server, t, page, captureScreen}) => {
    await phone.launchApp(await server.getAccount('wrenwool'));
    await phone.getByText('Cable Hat').waitFor();
    await captureScreen('works');

    await phone.pressButton(/Cable Hat/);
    await captureScreen('project');

    await page.mouse.wheel(0, 760);
    await captureScreen('project-timeline');

    await phone.pressButton(t('works.step.add'));
    await phone.pickPhotos(t('works.photos.library'), [
      'cable-hat-2.jpg',
      'cable-hat-1.jpg',
    ]);
    await phone.fillField(t('works.step.rows'), '18');
    await captureScreen('step-editor');
  },
);

scene('Project editor', async ({phone, server, t, captureScreen}) => {
  await phone.launchApp(await server.getAccount('wrenwool'));
  await phone.pressButton(/Cable Hat/);
  await phone.pressButton(t('common.edit'));
  await captureScreen('project-editor');

  await phone.pressButton(t('works.yarn.add'));
  await phone.fillField(t('works.yarn.colorHex'), '#2E5EAA');
  await captureScreen('project-editor-yarn');
});
