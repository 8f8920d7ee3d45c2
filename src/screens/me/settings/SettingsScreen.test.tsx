import {screen} from '@testing-library/react-native';

import {buildUser} from '../../../../dev/testing/exampleData';
import {renderApp} from '../../../../dev/testing/renderApp';
import {version} from '../../../../package.json';

const renderSettings = options =>
  renderApp({initialRoute: 'Settings', ...options});

const selectKorean = async user => {
  await user.press(screen.getByText('Language'));
  await user.press(await screen.findByRole('radio', {name: '한국어'}));
};

test('shows the app version', async () => {
  await renderSettings();

  expect(await screen.findByText(`Purlbook ${version}`)).toBeOnTheScreen();
});

test('the language sheet marks the current language', async () => {
  const {user} = await renderSettings();

  await user.press(screen.getByText('Language'));

  expect(await screen.findByRole('radio', {checked: true})).toHaveTextContent(
    'English',
  );
});

test('the app changes to the language that the server saved', async () => {
  const {user} = await renderSettings({
    handlers: {'PATCH /me': ({body}) => buildUser(body)},
  });

  await selectKorean(user);

  expect(await screen.findByText('언어')).toBeOnTheScreen();
});

test('a language change while offline says why it failed', async () => {
  const {user} = await renderSettings({isOnline: false});

  await selectKorean(user);

  expect(await screen.findByText(/Can't reach Purlbook/)).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'Who sees what'],
  ['Terms and community rules', 'Community rules'],
])(
  '"%s" opens the page with the section "%s"',
  async (rowTitle, sectionTitle) => {
    const {user} = await renderSettings();

    await user.press(screen.getByText(rowTitle));

    expect(
      await screen.findByRole('heading', {name: sectionTitle}),
    ).toBeOnTheScreen();
  },
);

test('signing out returns to Sign-in', async () => {
  const {user} = await renderSettings();

  await user.press(screen.getByText('Sign out'));
  await user.press(await screen.findByRole('button', {name: 'Sign out now'}));

  expect(
    await screen.findByRole('button', {name: 'Email me a code'}),
  ).toBeOnTheScreen();
});
