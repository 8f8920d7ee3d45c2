import {buildLongText, scene} from './scene';

const fulfillWithError = (status, code) => route =>
  route.fulfill({status, json: {error: {code, message: code, fields: {}}}});

scene('Sign-in', async ({phone, page, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getByText(t('auth.tagline')).waitFor();
  await captureScreen('auth-sign-in');

  await page.route('/auth/code', route => route.abort());
  await phone.fillField(
    t('auth.email'),
    'wren.weatherby-longbottom@knitting-circle.example.com',
  );
  await phone.pressButton(t('auth.sendCode'));
  await captureScreen('auth-sign-in-unreachable');

  await page.route('/auth/code', route => route.fulfill({status: 204}));
  await phone.pressButton(t('common.retry'));
  await phone.fillField(t('auth.code.label'), '481');
  await captureScreen('auth-code');

  await page.route('/auth/verify', fulfillWithError(401, 'code_incorrect'));
  await phone.fillField(t('auth.code.label'), '481516');
  await captureScreen('auth-code-incorrect');

  await page.route('/auth/verify', route => route.abort());
  await phone.fillField(t('auth.code.label'), '481516');
  await captureScreen('auth-code-unreachable');
});

scene(
  'Profile setup',
  async ({phone, page, server, t, language, captureScreen}) => {
    await page.route('/me', route => route.abort());
    phone.profileOverrides.nickname = null;
    await phone.launchApp(await server.getAccount());
    await phone.getByText(t('auth.profile.setupTitle')).waitFor();
    await captureScreen('auth-profile-setup');

    await phone.pressButton(t('auth.profile.addAvatar'));
    await captureScreen('auth-profile-photo-source');

    await phone.pickPhotos(t('common.photos.source.library'), [
      'star-mittens-3.jpg',
    ]);
    await phone.fillField(
      t('auth.profile.nickname'),
      buildLongText(language, 21),
    );
    await phone.pressButton(t('auth.profile.finishSetup'));
    await captureScreen('auth-profile-invalid');
  },
);

scene('Profile editor', async ({phone, server, t, captureScreen}) => {
  await phone.launchApp(await server.getAccount('wrenwool'));
  await phone.openTab(t('common.tabs.Me'));
  await phone.getByText('wrenwool').click();
  await phone.fillField(t('auth.profile.nickname'), 'wrenknits');
  await captureScreen('auth-profile-editor');

  await phone.pressButton(t('common.cancel'));
  await captureScreen('auth-profile-discard');
});

scene('Unreadable storage', async ({phone, page, t, captureScreen}) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('storage is unreadable');
    };
  });
  await page.goto('/');
  await phone.getByText(t('auth.storageError.title')).waitFor();
  await captureScreen('app-storage-error');

  await phone.pressButton(t('auth.storageError.signOut'));
  await captureScreen('auth-sign-out-unsynced');
});

scene('Rendering error', async ({phone, page, server, t, captureScreen}) => {
  await page.route('/explore', route => route.fulfill({json: {}}));
  await phone.launchApp(await server.getAccount());
  await phone.openTab(t('common.tabs.Explore'));
  await phone.getByText(t('common.crash.title')).waitFor();
  await captureScreen('app-recovery');
});
