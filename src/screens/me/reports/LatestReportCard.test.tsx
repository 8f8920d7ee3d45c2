import {act, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {buildUser} from '../../../../dev/testing/exampleData';
import {
  buildReport,
  buildReportPage,
} from '../../../../dev/testing/exampleReports';
import {renderApp} from '../../../../dev/testing/renderApp';

const renderMe = (reports, options = {}) =>
  renderApp({
    initialRoute: 'Me',
    handlers: {'GET /reports': () => buildReportPage(reports)},
    ...options,
  });

const renderMeBeforePrompt = async () => {
  const platform = createFakePlatform();
  platform.permissions.notificationPermission = 'requestable';
  const app = await renderMe([], {platform});
  const invitation = await screen.findByRole('button', {
    name: /Get a notification on Mondays/,
  });
  return {...app, invitation};
};

test.each([
  [{projectsFinished: 1, rowsKnitted: 312}, '1 finished · 312 rows'],
  [{stepsLogged: 2, rowsKnitted: 1}, '2 steps · 1 row'],
  [{stepsLogged: 0}, 'A week of rest'],
])('describes %j as "%s"', async (fields, expectedText) => {
  await renderMe([buildReport(fields)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('names the Monday on which the first report arrives', async () => {
  const account = buildUser({createdAt: new Date().toISOString()});

  await renderMe([], {account});

  expect(
    await screen.findByText(/^Your first report arrives on Monday \d/),
  ).toBeOnTheScreen();
});

test('names no date once the first report is overdue', async () => {
  const account = buildUser({createdAt: '2026-03-02T10:00:00Z'});

  await renderMe([], {account});

  expect(
    await screen.findByText('Your first report is on its way.'),
  ).toBeOnTheScreen();
});

test('shows a report that was written while the app was in the background', async () => {
  const {platform, server} = await renderMe([]);
  await screen.findByText('Week one');
  server.setHandler('GET /reports', () => buildReportPage([buildReport()]));

  await act(async () => platform.device.moveToForeground());

  expect(await screen.findByText('Steady Bear')).toBeOnTheScreen();
});

test('does not prompt for the notification permission by itself', async () => {
  const {platform} = await renderMeBeforePrompt();

  expect(platform.permissions.notificationPermission).toBe('requestable');
});

test('allowing notifications schedules the Monday notification', async () => {
  const {user, platform, invitation} = await renderMeBeforePrompt();

  await user.press(invitation);

  expect(platform.pushGateway.scheduledMessages).toHaveLength(1);
});

test('stops inviting after the user refuses', async () => {
  const {user, platform, invitation} = await renderMeBeforePrompt();
  platform.permissions.notificationPromptResult = 'requestable';

  await user.press(invitation);

  expect(invitation).not.toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  const {user, server} = await renderMe([], {handlers: {}});
  const errorTitle = await screen.findByText("Can't load your weekly report");
  server.setHandler('GET /reports', () => buildReportPage([buildReport()]));

  await user.press(errorTitle);

  expect(await screen.findByText('Open report')).toBeOnTheScreen();
});
