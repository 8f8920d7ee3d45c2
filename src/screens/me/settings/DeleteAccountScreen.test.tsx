import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../../dev/fakes/FakeServer';
import {buildProject} from '../../../../dev/testing/exampleData';
import {renderApp} from '../../../../dev/testing/renderApp';

const SUCCESS_NOTICE = /Your account is deleted/;

const renderDeleteAccount = (handleDeletion = () => null) =>
  renderApp({
    initialRoute: 'DeleteAccount',
    projects: [buildProject()],
    handlers: {'DELETE /me': handleDeletion},
  });

const answerConfirmation = async (user, answer = 'Delete everything') => {
  await user.press(screen.getByRole('button', {name: 'Delete my account'}));
  await user.press(await screen.findByRole('button', {name: answer}));
};

const listUserKeys = platform =>
  [...platform.storage.values.keys()].filter(key =>
    key.includes('current-user'),
  );

test('a confirmed deletion returns to Sign-in with a notice', async () => {
  const {user} = await renderDeleteAccount();

  await answerConfirmation(user);

  expect(await screen.findByText(SUCCESS_NOTICE)).toBeOnTheScreen();
  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('the device keeps no record, photo or token of a deleted account', async () => {
  const {user, platform} = await renderDeleteAccount();
  await platform.photoFiles.saveFile(
    'current-user',
    'pending-photo',
    'file:///photo.jpg',
  );

  await answerConfirmation(user);
  await screen.findByText(SUCCESS_NOTICE);

  expect(listUserKeys(platform)).toEqual([]);
  expect(await platform.photoFiles.listFiles('current-user')).toEqual({});
  expect(await platform.keychain.getCredentials()).toBeNull();
});

test('the device keeps no export of a deleted account', async () => {
  const {user, platform} = await renderDeleteAccount();
  await user.press(screen.getByText('Export my diary'));
  await user.press(await screen.findByText('Download ZIP file'));
  await waitFor(() => expect(platform.sharing.sharedDownloads).toHaveLength(1));

  await answerConfirmation(user);
  await screen.findByText(SUCCESS_NOTICE);

  expect(platform.sharing.sharedDownloads).toEqual([]);
});

test('the device keeps no record when the account was already deleted', async () => {
  const {user, platform} = await renderDeleteAccount(() =>
    buildErrorResponse(401, 'unauthorized'),
  );

  await answerConfirmation(user);

  await waitFor(() => expect(listUserKeys(platform)).toEqual([]));
});

test('"Keep my account" sends no request', async () => {
  const {user, server} = await renderDeleteAccount();

  await answerConfirmation(user, 'Keep my account');
  await waitFor(() =>
    expect(screen.queryByText('Keep my account')).not.toBeOnTheScreen(),
  );

  expect(server.listRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion shows its cause and keeps the diary', async () => {
  const {user} = await renderDeleteAccount(() =>
    buildErrorResponse(503, 'database_unavailable'),
  );

  await answerConfirmation(user);

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Projects: 1')).toBeOnTheScreen();
});

test('"What gets deleted" opens the page that says what remains', async () => {
  const {user} = await renderDeleteAccount();

  await user.press(screen.getByText('What gets deleted'));

  expect(
    await screen.findByRole('heading', {name: 'What remains'}),
  ).toBeOnTheScreen();
});
