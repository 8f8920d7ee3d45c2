import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {buildErrorResponse} from '../../../dev/fakes/FakeServer';
import {createDeferred} from '../../../dev/testing/createDeferred';
import {buildBrandTrend, buildTrends} from '../../../dev/testing/exampleTrends';
import {renderApp, restartApp} from '../../../dev/testing/renderApp';

const createBrandHandler = name => () =>
  buildTrends({brands: [buildBrandTrend({name})]});

const renderExplore = handler =>
  renderApp({initialRoute: 'Explore', handlers: {'GET /explore': handler}});

const renderLoadedExplore = async () => {
  const app = await renderExplore(createBrandHandler('Alder'));
  await screen.findByText('Alder');
  return app;
};

const pullToRefresh = () =>
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

test('a skeleton shows until the trends arrive', async () => {
  const response = createDeferred();
  await renderExplore(() => response.promise);
  const skeleton = screen.getByRole('progressbar', {name: 'Loading'});

  response.resolve(buildTrends());

  await waitFor(() => expect(skeleton).not.toBeOnTheScreen());
});

test('a community without public projects gets an invitation to share', async () => {
  await renderExplore(() => buildTrends());

  expect(
    await screen.findByText('Trends are just casting on'),
  ).toBeOnTheScreen();
});

test('Retry loads the trends after a failure', async () => {
  const {user, server} = await renderApp({initialRoute: 'Explore'});
  await screen.findByText("Can't load right now");
  server.setHandler('GET /explore', createBrandHandler('Alder'));

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Alder')).toBeOnTheScreen();
});

test('pulling down reloads the trends', async () => {
  const {server} = await renderLoadedExplore();
  server.setHandler('GET /explore', createBrandHandler('Birch'));

  pullToRefresh();

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
});

test('returning to the tab reloads the trends', async () => {
  const {user, server} = await renderLoadedExplore();
  await user.press(screen.getByRole('button', {name: 'Works'}));
  server.setHandler('GET /explore', createBrandHandler('Birch'));

  await user.press(screen.getByRole('button', {name: 'Explore'}));

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
});

test('a failed reload keeps the trends and shows their age', async () => {
  const {server} = await renderLoadedExplore();
  server.setHandler('GET /explore', () => buildErrorResponse(503));

  pullToRefresh();

  expect(await screen.findByText('Saved copy · Just now')).toBeOnTheScreen();
  expect(screen.getByText('Alder')).toBeOnTheScreen();
});

test('an offline start shows the stored trends and their age', async () => {
  const {platform} = await renderLoadedExplore();
  await act(async () => platform.device.setOnline(false));

  await restartApp(platform, {initialRoute: 'Explore'});

  expect(await screen.findByText('Saved copy · Just now')).toBeOnTheScreen();
  expect(screen.getByText('Alder')).toBeOnTheScreen();
});

test('reconnecting loads the trends without a tap', async () => {
  const {platform} = await renderApp({
    initialRoute: 'Explore',
    isOnline: false,
    handlers: {'GET /explore': createBrandHandler('Alder')},
  });
  await screen.findByText("Can't load right now");

  await act(async () => platform.device.setOnline(true));

  expect(await screen.findByText('Alder')).toBeOnTheScreen();
});
