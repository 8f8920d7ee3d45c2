import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {
  buildPage,
  buildProject,
  buildProjectCard,
  buildStep,
  buildUser,
} from '../../../dev/testing/exampleData';
import {launchApp, renderApp, restartApp} from '../../../dev/testing/renderApp';
import {storeSession} from '../../lib/services/session';

const renderMe = options => renderApp({initialRoute: 'Me', ...options});

const buildLikesHandler = (...titles) => ({
  'GET /me/likes': () =>
    buildPage(titles.map(title => buildProjectCard({title}))),
});

test('the invitation of a visitor opens Sign-in', async () => {
  const {user} = await renderMe({account: null});

  await user.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('the nickname opens the profile editor', async () => {
  const {user} = await renderMe();

  await user.press(screen.getByText('wrenwool'));

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue(
    'wrenwool',
  );
});

test('counts come from the diary on the device while offline', async () => {
  const hat = buildProject({likeCount: 4});
  const scarf = buildProject({status: 'finished', likeCount: 3});

  await renderMe({
    projects: [hat, scarf],
    steps: [buildStep(hat), buildStep(hat), buildStep(scarf)],
    isOnline: false,
  });

  expect(await screen.findByLabelText('Projects: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finished: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Likes: 7')).toBeOnTheScreen();
});

test('no counts are shown while the diary has never synced', async () => {
  const platform = createFakePlatform();
  await storeSession(platform, {user: buildUser(), token: 'token'});
  platform.device.setOnline(false);

  await launchApp(platform, {initialRoute: 'Me'});
  await screen.findByText("Can't load right now");

  expect(screen.queryByText('Projects')).not.toBeOnTheScreen();
});

test('a knitter has no editor area', async () => {
  await renderMe();

  await screen.findByText('Diary calendar');

  expect(screen.queryByText('Editor area')).not.toBeOnTheScreen();
});

test("an editor's entry shows the number of reported projects", async () => {
  await renderMe({
    account: buildUser({role: 'editor'}),
    handlers: {'GET /flags': () => ({...buildPage([]), totalCount: 3})},
  });

  expect(
    await screen.findByRole('button', {name: '3 reported'}),
  ).toHaveTextContent(/Editor area/);
});

test('the preview shows the three most recently liked projects', async () => {
  await renderMe({
    handlers: buildLikesHandler('Hat 1', 'Hat 2', 'Hat 3', 'Hat 4'),
  });

  expect(await screen.findAllByRole('button', {name: /^Hat/})).toHaveLength(3);
  expect(screen.queryByLabelText('Hat 4')).not.toBeOnTheScreen();
});

test('the preview says so when nothing is liked', async () => {
  await renderMe({handlers: buildLikesHandler()});

  expect(await screen.findByText('Nothing liked yet')).toBeOnTheScreen();
});

test('the preview loads on retry after a failure', async () => {
  const {user, server} = await renderMe();
  const errorTitle = await screen.findByText("Can't load right now");
  server.setHandler('GET /me/likes', () =>
    buildPage([buildProjectCard({title: 'Moss Cowl'})]),
  );

  await user.press(errorTitle);

  expect(await screen.findByLabelText('Moss Cowl')).toBeOnTheScreen();
});

test('pulling down reloads the preview', async () => {
  const {server} = await renderMe({handlers: buildLikesHandler()});
  await screen.findByText('Nothing liked yet');
  server.setHandler('GET /me/likes', () =>
    buildPage([buildProjectCard({title: 'Moss Cowl'})]),
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByLabelText('Moss Cowl')).toBeOnTheScreen();
});

test('the preview shows its stored copy after an offline restart', async () => {
  const {platform} = await renderMe({handlers: buildLikesHandler('Moss Cowl')});
  await screen.findByLabelText('Moss Cowl');
  platform.device.isOnline = false;

  await restartApp(platform, {initialRoute: 'Me'});

  expect(await screen.findByLabelText('Moss Cowl')).toBeOnTheScreen();
});
