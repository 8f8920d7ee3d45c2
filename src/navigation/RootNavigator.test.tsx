import {act, screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../dev/fakes/FakeServer';
import {renderApp} from '../../dev/testing/renderApp';
import {navigationRef} from './linking';

const revokeSession = async platform => {
  platform.server.setHandler('GET /me', () => buildErrorResponse(401));
  await act(async () => platform.device.moveToForeground());
  await screen.findByText(/You were signed out/);
};

const serializeNavigationState = () =>
  JSON.stringify(navigationRef.getRootState());

test("the end of a session discards the user's search", async () => {
  const {platform} = await renderApp({
    initialRoute: 'Feed',
    params: {q: 'baby blanket'},
  });

  await revokeSession(platform);

  expect(serializeNavigationState()).not.toContain('baby blanket');
});

test("the end of a session closes the user's photo", async () => {
  const {platform} = await renderApp({
    initialRoute: 'PhotoViewer',
    params: {photoIds: ['private-photo']},
  });

  await revokeSession(platform);

  expect(serializeNavigationState()).not.toContain('private-photo');
});
