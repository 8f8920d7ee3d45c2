import {buildLongText, scene} from './scene';

const stallRequest = () => {};
const failRequest = route => route.abort();
const returnItems = items => route =>
  route.fulfill({json: {items, nextCursor: null}});

const accountScene = scene.extend({
  /** Opens Me for the seeded diary, or for the account with `nickname`. */
  openMe: ({phone, server, t}, provide) =>
    provide(async (nickname = 'wrenwool', columns = {}) => {
      await phone.launchApp(await server.getAccount(nickname, columns));
      await phone.openTab(t('common.tabs.Me'));
    }),

  /** Presses the row or button whose name starts with the text of each key, in order. */
  pressInOrder: ({phone, t}, provide) =>
    provide(async (...keys) => {
      for (const key of keys) {
        await phone.pressButton(new RegExp(`^${t(key)}`));
      }
    }),
});

accountScene(
  'Me and liked projects',
  async ({phone, t, openMe, pressInOrder, captureScreen}) => {
    await openMe();
    await phone.getByText(t('me.counts.steps')).waitFor();
    await captureScreen('account-me');

    await pressInOrder('me.liked.seeAll');
    await captureScreen('account-liked');

    await phone.setSwitch('isOffline', true);
    await phone.launchApp();
    await phone.openTab(t('common.tabs.Me'));
    await captureScreen('account-me-offline');

    await pressInOrder('me.liked.seeAll');
    await captureScreen('account-liked-offline');
  },
);

accountScene('Me for a visitor', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.pressButton(t('auth.browse'));
  await phone.openTab(t('common.tabs.Me'));
  await captureScreen('account-me-visitor');
});

accountScene(
  'Me for a new editor with long names',
  async ({language, openMe, pressInOrder, captureScreen}) => {
    await openMe(buildLongText(language, 20), {
      role: 'editor',
      email: `a.wonderfully.long.address.${language}@knitting.example.com`,
    });
    await captureScreen('account-me-new-editor');

    await pressInOrder('me.settings.title');
    await captureScreen('account-settings-long');
  },
);

accountScene('Me loading and failed', async ({page, openMe, captureScreen}) => {
  const requests = /\/(projects|reports|me\/likes)(\?|$)/;
  await page.route(requests, stallRequest);
  await openMe();
  await captureScreen('account-me-loading');

  await page.route(requests, failRequest);
  await openMe();
  await captureScreen('account-me-error');
});

accountScene(
  'Liked projects loading and empty',
  async ({phone, page, t, openMe, pressInOrder, captureScreen}) => {
    await openMe();
    await phone.getByText(t('me.liked.seeAll')).waitFor();
    await page.route('/me/likes*', returnItems([]));
    await pressInOrder('me.liked.seeAll');
    await captureScreen('account-liked-empty');

    await page.route('/me/likes*', stallRequest);
    await pressInOrder('common.back', 'me.liked.seeAll');
    await captureScreen('account-liked-loading');
  },
);

accountScene('Settings', async ({openMe, pressInOrder, captureScreen}) => {
  await openMe();
  await pressInOrder('me.settings.title');
  await captureScreen('account-settings');

  await pressInOrder('me.language.title');
  await captureScreen('account-language');

  await pressInOrder('common.close', 'me.settings.signOut');
  await captureScreen('account-sign-out');
});

accountScene(
  'Export',
  async ({phone, page, t, openMe, pressInOrder, captureScreen}) => {
    await page.route('/me/export', stallRequest);
    await openMe();
    await pressInOrder('me.settings.title', 'me.export.title');
    await captureScreen('account-export');

    await phone.setSwitch('isOffline', true);
    await captureScreen('account-export-offline');

    await phone.setSwitch('isOffline', false);
    await pressInOrder('me.export.confirm');
    await phone.getByText(t('me.export.inProgress')).waitFor();
    await captureScreen('account-export-loading');
  },
);

accountScene(
  'Blocked knitters',
  async ({page, language, openMe, pressInOrder, captureScreen}) => {
    const users = ['northloop', 'yarndeals24', buildLongText(language, 20)].map(
      nickname => ({
        id: nickname,
        nickname,
        avatarPhotoId: null,
      }),
    );
    const handlerByName = {
      'account-blocked': returnItems(users),
      'account-blocked-empty': returnItems([]),
      'account-blocked-error': failRequest,
      'account-blocked-loading': stallRequest,
    };

    for (const [name, handler] of Object.entries(handlerByName)) {
      await page.route('/blocks*', handler);
      await openMe();
      await pressInOrder('me.settings.title', 'me.blocked.title');
      await captureScreen(name);
    }
  },
);

accountScene('Legal pages', async ({openMe, pressInOrder, captureScreen}) => {
  await openMe();
  await pressInOrder('me.settings.title', 'legal.privacy.title');
  await captureScreen('account-privacy');

  await pressInOrder('common.back', 'legal.terms.title');
  await captureScreen('account-terms');

  await pressInOrder(
    'common.back',
    'me.deletion.title',
    'legal.accountDeletion.title',
  );
  await captureScreen('account-deletion-details');
});

accountScene(
  'Delete account',
  async ({phone, page, t, openMe, pressInOrder, captureScreen}) => {
    await openMe();
    await pressInOrder('me.settings.title', 'me.deletion.title');
    await phone.getByText(t('me.counts.steps')).waitFor();
    await captureScreen('account-delete');

    await pressInOrder('me.deletion.action');
    await captureScreen('account-delete-confirm');

    // The aborted request leaves the seeded account in place.
    await page.route('/me', failRequest);
    await pressInOrder('me.deletion.confirm.action');
    await phone.getByText(t('errors.network')).waitFor();
    await captureScreen('account-delete-error');
  },
);
