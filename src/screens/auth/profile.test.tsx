import {screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildUser} from '../../../dev/testing/exampleData';
import {renderApp} from '../../../dev/testing/renderApp';

const renderProfileSetup = async (handlers = {}) => {
  const account = buildUser({nickname: null});
  const app = await renderApp({
    account,
    initialRoute: null,
    handlers: {
      'PATCH /me': ({body}) => ({...account, ...body}),
      'POST /photos': () => null,
      ...handlers,
    },
  });
  await screen.findByText('Welcome, knitter');
  return app;
};

const submitNickname = async (user, nickname) => {
  await user.paste(screen.getByLabelText('Nickname'), nickname);
  await user.press(screen.getByRole('button', {name: 'Start my diary'}));
};

const pickAvatar = async user => {
  await user.press(
    screen.getByRole('button', {name: 'Add a photo (optional)'}),
  );
  await user.press(
    await screen.findByRole('button', {name: 'Choose from library'}),
  );
  await screen.findByRole('button', {name: 'Change photo'});
};

test('a new user goes to Works after choosing a nickname', async () => {
  const {user} = await renderProfileSetup();

  await submitNickname(user, 'wrenwool');

  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});

test.each([' w ', 'w'.repeat(21)])(
  'the nickname "%s" gets the length message',
  async nickname => {
    const {user} = await renderProfileSetup();

    await submitNickname(user, nickname);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose a nickname of 2 to 20 characters.',
    );
  },
);

test('a nickname of 20 emoji is accepted', async () => {
  const {user} = await renderProfileSetup();

  await submitNickname(user, '🧶'.repeat(20));

  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});

test('a taken nickname gets a message', async () => {
  const {user} = await renderProfileSetup({
    'PATCH /me': () => buildErrorResponse(409, 'nickname_taken'),
  });

  await submitNickname(user, 'wrenwool');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Another knitter has that nickname/,
  );
});

test('the uploaded photo becomes the avatar', async () => {
  const {user, server} = await renderProfileSetup();
  await pickAvatar(user);

  await submitNickname(user, 'wrenwool');

  await screen.findByText('Start your first project');
  const [upload] = server.listRequests('POST /photos');
  expect(
    server.listRequests('PATCH /me').map(({body}) => body.avatarPhotoId),
  ).toContain(upload.body.clientId);
});

test('a failed avatar upload gets a message', async () => {
  const {user} = await renderProfileSetup({
    'POST /photos': () => buildErrorResponse(422),
  });
  await pickAvatar(user);

  await submitNickname(user, 'wrenwool');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /photo couldn't be uploaded/,
  );
});

test('cancelling the profile editor with changes asks first', async () => {
  const {user} = await renderApp({initialRoute: 'ProfileEditor'});
  await user.paste(screen.getByLabelText('Nickname'), 'renamed');

  await user.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
