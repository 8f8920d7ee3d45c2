import {act, screen} from '@testing-library/react-native';

import SteadyBear from '../../../../assets/illustrations/steady_bear.svg';
import {buildErrorResponse} from '../../../../dev/fakes/FakeServer';
import {buildPage, buildProject} from '../../../../dev/testing/exampleData';
import {buildReport} from '../../../../dev/testing/exampleReports';
import {renderApp, restartApp} from '../../../../dev/testing/renderApp';
import {navigationRef} from '../../../navigation/linking';
import {familyColors} from '../../../styles/tokens';

const REPORT_ROUTE = {
  initialRoute: 'Report',
  params: {weekStart: '2026-12-28'},
};

const renderReportScreen = (handler, options = {}) =>
  renderApp({
    ...REPORT_ROUTE,
    handlers: {'GET /reports/:weekStart': handler},
    ...options,
  });

const renderReport = async (fields = {}, options = {}) => {
  const app = await renderReportScreen(
    ({params}) => buildReport({...fields, weekStart: params.weekStart}),
    options,
  );
  await screen.findByText('28 Dec – 3 Jan');
  return app;
};

const buildTotals = rowsKnitted => ({
  stepsLogged: 2,
  rowsKnitted,
  projectsFinished: 0,
});

test('shows the totals of the week', async () => {
  await renderReport({stepsLogged: 6, rowsKnitted: 1312, projectsFinished: 1});

  expect(screen.getByLabelText('Steps logged: 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rows knitted: 1,312')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finished: 1')).toBeOnTheScreen();
});

test('labels each bar with its weekday, starting on Monday', async () => {
  await renderReport({rowsByDay: [40, 0, 0, 0, 0, 0, 1]});

  expect(screen.getByLabelText('Monday: 40 rows')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday: 1 row')).toBeOnTheScreen();
});

test.each([
  [228, '84 more than last week'],
  [320, '8 fewer than last week'],
  [312, 'Same as last week'],
])(
  'compares 312 rows with %i rows as "%s"',
  async (previousRowCount, expectedText) => {
    await renderReport({
      rowsKnitted: 312,
      previousWeek: buildTotals(previousRowCount),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('shows no comparison in a first report', async () => {
  await renderReport({rowsKnitted: 312, previousWeek: null});

  expect(screen.queryByText(/last week/)).not.toBeOnTheScreen();
});

test('"The week before" opens the previous report', async () => {
  const {user} = await renderReport({previousWeek: buildTotals(10)});

  await user.press(screen.getByRole('button', {name: /The week before/}));

  expect(await screen.findByText('21 Dec – 27 Dec')).toBeOnTheScreen();
});

test.each([
  ['pink', familyColors.pink],
  ['multi', familyColors.blue],
  [null, familyColors.blue],
])(
  'a top color of %s makes the knitwear %s',
  async (topColorFamily, expectedColor) => {
    await renderReport({characterKey: 'steady_bear', topColorFamily});

    expect(screen.UNSAFE_getByType(SteadyBear).props.color).toBe(expectedColor);
  },
);

test('opens a photo in the viewer, among the photos of the week', async () => {
  const {user} = await renderReport({
    photos: [
      {id: 'photo-1', projectTitle: 'Cable Hat', date: '2027-01-02'},
      {id: 'photo-2', projectTitle: 'Moss Cowl', date: '2026-12-29'},
    ],
  });

  await user.press(screen.getByRole('button', {name: 'Moss Cowl, Tuesday'}));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: {photoIds: ['photo-1', 'photo-2'], initialIndex: 1},
  });
});

test('shares the report as an image', async () => {
  const {user, platform} = await renderReport();

  await user.press(screen.getByRole('button', {name: 'Share report'}));
  await user.press(await screen.findByRole('button', {name: 'Share image'}));

  expect(platform.sharing.sharedImageNames).toEqual([
    'purlbook-2026-12-28.png',
  ]);
});

test('explains a failure to share', async () => {
  const {user, platform} = await renderReport();
  platform.sharing.shareViewAsImage = () =>
    Promise.reject(new Error('disk is full'));

  await user.press(screen.getByRole('button', {name: 'Share report'}));
  await user.press(await screen.findByRole('button', {name: 'Share image'}));

  expect(await screen.findByText(/couldn't be shared/)).toBeOnTheScreen();
});

test.each([
  [404, 'report_not_found'],
  [422, 'invalid_request'],
])('says that there is no report yet after a %i', async (status, code) => {
  await renderReportScreen(() => buildErrorResponse(status, code));

  expect(
    await screen.findByText('No report for this week yet'),
  ).toBeOnTheScreen();
});

test.each([
  ['Check again', 404],
  ['Retry', 503],
])('"%s" loads the report after a %i', async (buttonName, status) => {
  const {user, server} = await renderReportScreen(() =>
    buildErrorResponse(status),
  );
  const button = await screen.findByRole('button', {name: buttonName});
  server.setHandler('GET /reports/:weekStart', () => buildReport());

  await user.press(button);

  expect(await screen.findByText('Steady Bear')).toBeOnTheScreen();
});

test('shows an opened report offline after a restart', async () => {
  const {platform} = await renderReport();
  await act(async () => platform.device.setOnline(false));

  await restartApp(platform, REPORT_ROUTE);

  expect(await screen.findByText('Steady Bear')).toBeOnTheScreen();
  expect(screen.getByText(/Saved copy/)).toBeOnTheScreen();
});

test('keeps no offline copy that could name a deleted project', async () => {
  const {user, platform, server} = await renderReport(
    {},
    {projects: [buildProject()]},
  );
  await user.press(screen.getByRole('button', {name: 'Back'}));
  server.setHandler('GET /projects', () => buildPage([]));
  await act(async () => platform.device.moveToForeground());
  await screen.findByText('Start your first project');
  await act(async () => platform.device.setOnline(false));

  await restartApp(platform, REPORT_ROUTE);

  expect(await screen.findByText("Can't load right now")).toBeOnTheScreen();
});

test('invites a visitor to sign in', async () => {
  await renderApp({...REPORT_ROUTE, account: null});

  expect(
    screen.getByText(/Sign in to read your weekly report/),
  ).toBeOnTheScreen();
});
