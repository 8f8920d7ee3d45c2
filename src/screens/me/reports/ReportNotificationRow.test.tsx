import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {buildUser} from '../../../../dev/testing/exampleData';
import {renderApp} from '../../../../dev/testing/renderApp';

const DENIAL_NOTICE = /off in your phone's settings/;

const renderSettings = (permission, options = {}) => {
  const platform = createFakePlatform();
  platform.permissions.notificationPermission = permission;
  return renderApp({
    platform,
    initialRoute: 'Settings',
    handlers: {'PATCH /me': ({body}) => buildUser(body)},
    ...options,
  });
};

const getToggle = () =>
  screen.getByRole('switch', {name: 'Weekly report notification'});

test('saves the preference on the server', async () => {
  const {user, server} = await renderSettings('granted');

  await user.press(getToggle());

  await waitFor(() =>
    expect(server.listRequests('PATCH /me')).toMatchObject([
      {body: {notifyReports: false}},
    ]),
  );
});

test('moves the toggle back and shows a notice when saving fails', async () => {
  const {user} = await renderSettings('granted', {isOnline: false});

  await user.press(getToggle());

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getToggle()).toBeChecked();
});

test('prompts for the permission when the toggle is turned on', async () => {
  const account = buildUser({notifyReports: false});
  const {user, platform} = await renderSettings('requestable', {account});

  await user.press(getToggle());

  await waitFor(() =>
    expect(platform.permissions.notificationPermission).toBe('granted'),
  );
});

test('links to the system settings after a denial', async () => {
  const {user, platform} = await renderSettings('blocked');

  await user.press(await screen.findByRole('button', {name: DENIAL_NOTICE}));

  expect(platform.permissions.openSettingsCount).toBe(1);
});

test('removes the denial notice on return from the system settings', async () => {
  const {platform} = await renderSettings('blocked');
  await screen.findByText(DENIAL_NOTICE);
  platform.permissions.notificationPermission = 'granted';

  await act(async () => platform.device.moveToForeground());

  expect(screen.queryByText(DENIAL_NOTICE)).not.toBeOnTheScreen();
});
