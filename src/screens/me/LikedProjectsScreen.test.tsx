import {screen, waitFor} from '@testing-library/react-native';

import {buildPage, buildProjectCard} from '../../../dev/testing/exampleData';
import {renderApp, restartApp} from '../../../dev/testing/renderApp';

const COWL = buildProjectCard({
  title: 'Moss Cowl',
  isLiked: true,
  likeCount: 1,
});

const renderLikedProjects = handlers =>
  renderApp({initialRoute: 'LikedProjects', handlers});

test('loads the page after the first', async () => {
  await renderLikedProjects({
    'GET /me/likes': ({query}) =>
      query.cursor
        ? buildPage([COWL])
        : buildPage([buildProjectCard()], 'second-page'),
  });

  expect(await screen.findByText('Moss Cowl')).toBeOnTheScreen();
});

test('the empty state opens the Feed', async () => {
  const {user} = await renderLikedProjects({
    'GET /me/likes': () => buildPage([]),
  });

  await user.press(
    await screen.findByRole('button', {name: 'Browse the feed'}),
  );

  expect(await screen.findByRole('button', {name: 'Feed'})).toBeSelected();
});

test('an unliked project stays while the list is open', async () => {
  const {user, server} = await renderLikedProjects({
    'GET /me/likes': () => buildPage([COWL]),
    'DELETE /projects/:projectId/like': () => ({isLiked: false, likeCount: 0}),
  });
  const likeButton = await screen.findByLabelText(/like.*Moss Cowl/i);
  server.setHandler('GET /me/likes', () => buildPage([]));

  await user.press(likeButton);
  await waitFor(() =>
    expect(
      server.listRequests('DELETE /projects/:projectId/like'),
    ).toHaveLength(1),
  );

  expect(screen.getByText('Moss Cowl')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const {user, server} = await renderLikedProjects({});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.setHandler('GET /me/likes', () => buildPage([COWL]));

  await user.press(retryButton);

  expect(await screen.findByText('Moss Cowl')).toBeOnTheScreen();
});

test('shows the stored copy and its age after an offline restart', async () => {
  const {platform} = await renderLikedProjects({
    'GET /me/likes': () => buildPage([COWL]),
  });
  await screen.findByText('Moss Cowl');
  platform.device.isOnline = false;

  await restartApp(platform, {initialRoute: 'LikedProjects'});

  expect(await screen.findByText('Moss Cowl')).toBeOnTheScreen();
  expect(screen.getByText('Saved copy · Just now')).toBeOnTheScreen();
});
