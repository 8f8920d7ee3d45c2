import {act, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {buildUser} from '../../dev/testing/exampleData';
import {buildReport} from '../../dev/testing/exampleReports';
import {launchApp, renderApp} from '../../dev/testing/renderApp';
import {storeSession} from '../lib/services/session';

const PAYLOAD = {weekStart: '2027-01-04'};
const getReport = ({params}) => buildReport({weekStart: params.weekStart});
const handlers = {'GET /reports/:weekStart': getReport};

test('a tap while the app is running opens that report', async () => {
  const {platform} = await renderApp({handlers});

  await act(async () => platform.pushGateway.triggerOpen(PAYLOAD));

  expect(await screen.findByText('4 Jan – 10 Jan')).toBeOnTheScreen();
});

test('a tap that launches the app opens that report', async () => {
  const platform = createFakePlatform();
  await storeSession(platform, {user: buildUser(), token: 'token'});
  platform.server.setHandler('GET /reports/:weekStart', getReport);
  platform.pushGateway.triggerOpen(PAYLOAD);

  await launchApp(platform);

  expect(await screen.findByText('4 Jan – 10 Jan')).toBeOnTheScreen();
});

test('a tap that is reported twice opens one screen', async () => {
  const {platform, user} = await renderApp({handlers});

  await act(async () => platform.pushGateway.triggerOpen(PAYLOAD));
  await act(async () => platform.pushGateway.triggerOpen(PAYLOAD));
  await screen.findByText('4 Jan – 10 Jan');
  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(screen.getByText('Start your first project')).toBeOnTheScreen();
});
