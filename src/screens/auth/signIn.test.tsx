import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {buildPage, buildUser} from '../../../dev/testing/exampleData';
import {launchApp, renderApp, restartApp} from '../../../dev/testing/renderApp';

const SUCCESS_HANDLERS = {
  'POST /auth/code': () => null,
  'POST /auth/verify': () => ({token: 'new-token', user: buildUser()}),
  'GET /projects': () => buildPage([]),
};

const renderSignIn = (handlers = {}) =>
  renderApp({
    account: null,
    initialRoute: 'SignIn',
    handlers: {...SUCCESS_HANDLERS, ...handlers},
  });

const submitEmail = async (user, email = 'wren@example.com') => {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', {name: 'Email me a code'}));
};

const submitCode = async (code = '123456') => {
  const input = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(input, code));
};

describe('first launch', () => {
  test('opens Sign-in', async () => {
    await launchApp(createFakePlatform());

    expect(
      await screen.findByRole('button', {name: 'Look around first'}),
    ).toBeOnTheScreen();
  });

  test('uses the device language', async () => {
    const platform = createFakePlatform();
    platform.device.languageCodes = ['ja', 'ko'];

    await launchApp(platform);

    expect(
      await screen.findByRole('button', {name: '먼저 둘러보기'}),
    ).toBeOnTheScreen();
  });

  test('is not repeated for a returning visitor', async () => {
    const platform = createFakePlatform();
    await launchApp(platform);
    await screen.findByLabelText('Email');

    await restartApp(platform);

    expect(await screen.findByText('Your knitting diary')).toBeOnTheScreen();
  });
});

describe('email', () => {
  test('is trimmed and lowercased', async () => {
    const {user, server} = await renderSignIn();

    await submitEmail(user, ' Wren@Example.com ');

    await screen.findByText('Check your email');
    expect(server.listRequests('POST /auth/code')).toMatchObject([
      {body: {email: 'wren@example.com'}},
    ]);
  });

  test('with a typo gets a message', async () => {
    const {user} = await renderSignIn();

    await submitEmail(user, 'wren@example,com');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /doesn't look like an email address/,
    );
  });

  test('can be sent again with Retry after the server was unreachable', async () => {
    const {user, platform} = await renderSignIn();
    act(() => platform.device.setOnline(false));
    await submitEmail(user);
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    act(() => platform.device.setOnline(true));

    await user.press(retryButton);

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('is sent once when Enter is pressed during the request', async () => {
    const {user, server} = await renderSignIn({
      'POST /auth/code': () => new Promise(() => {}),
    });
    await submitEmail(user);

    await user.type(screen.getByLabelText('Email'), '', {submitEditing: true});

    expect(server.listRequests('POST /auth/code')).toHaveLength(1);
  });

  test('does not open the code screen after Sign-in was closed', async () => {
    let sendResponse;
    const {user} = await renderSignIn({
      'POST /auth/code': () => new Promise(resolve => (sendResponse = resolve)),
    });
    await submitEmail(user);
    await user.press(screen.getByRole('button', {name: 'Close'}));

    await act(async () => sendResponse());

    expect(screen.queryByText('Check your email')).not.toBeOnTheScreen();
  });

  test('past the rate limit gets the waiting time', async () => {
    const {user} = await renderSignIn({
      'POST /auth/code': () =>
        buildErrorResponse(429, 'rate_limited', {'Retry-After': '610'}),
    });

    await submitEmail(user);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Try again in 11 min/,
    );
  });
});

describe('code', () => {
  test('pasted as "004 217" is sent as 004217', async () => {
    const {user, server} = await renderSignIn();
    await submitEmail(user);

    await submitCode('004 217');

    await screen.findByText('Start your first project');
    expect(server.listRequests('POST /auth/verify')).toMatchObject([
      {body: {code: '004217'}},
    ]);
  });

  test('that is correct stores the token in the keychain', async () => {
    const {user, platform} = await renderSignIn();
    await submitEmail(user);

    await submitCode();

    await screen.findByText('Start your first project');
    expect(await platform.keychain.getCredentials()).toEqual({
      userId: 'current-user',
      token: 'new-token',
    });
  });

  test.each([
    ['code_incorrect', /isn't right/],
    ['code_expired', /has expired/],
    ['code_attempts_exceeded', /Too many wrong tries/],
  ])(
    'that gets %s shows its explanation',
    async (errorCode, expectedMessage) => {
      const {user} = await renderSignIn({
        'POST /auth/verify': () => buildErrorResponse(401, errorCode),
      });
      await submitEmail(user);

      await submitCode();

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
    },
  );

  test('is kept for Retry when the server is unavailable', async () => {
    const {user, server} = await renderSignIn({
      'POST /auth/verify': () => buildErrorResponse(503),
    });
    await submitEmail(user);
    await submitCode();
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    server.setHandler(
      'POST /auth/verify',
      SUCCESS_HANDLERS['POST /auth/verify'],
    );

    await user.press(retryButton);

    expect(
      await screen.findByText('Start your first project'),
    ).toBeOnTheScreen();
  });

  test('can be sent again after 30 s', async () => {
    const {user} = await renderSignIn();
    await submitEmail(user);
    await screen.findByText(/Send again in/);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

    await user.press(
      await screen.findByRole('button', {name: 'Send a new code'}),
    );

    clock.mockRestore();
    expect(
      await screen.findByText(/A new code is on its way/),
    ).toBeOnTheScreen();
  });
});
