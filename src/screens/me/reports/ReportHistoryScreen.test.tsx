import {act, screen} from '@testing-library/react-native';

import {
  buildReport,
  buildReportPage,
} from '../../../../dev/testing/exampleReports';
import {renderApp, restartApp} from '../../../../dev/testing/renderApp';

const buildWeeks = (...weekStarts) =>
  weekStarts.map(weekStart => buildReport({weekStart}));

const renderHistory = listReports =>
  renderApp({
    initialRoute: 'ReportHistory',
    handlers: {
      'GET /reports': listReports,
      'GET /reports/:weekStart': ({params}) =>
        buildReport({summary: `Summary of ${params.weekStart}`}),
    },
  });

test('heads each month once', async () => {
  await renderHistory(() =>
    buildReportPage(buildWeeks('2027-01-04', '2026-12-28', '2026-12-21')),
  );

  expect(await screen.findAllByText('January 2027')).toHaveLength(1);
  expect(screen.getAllByText('December 2026')).toHaveLength(1);
});

test('opens the report of the pressed week', async () => {
  const {user} = await renderHistory(() =>
    buildReportPage(buildWeeks('2026-12-28', '2026-12-21')),
  );

  await user.press(
    await screen.findByRole('button', {name: /21 Dec – 27 Dec/}),
  );

  expect(await screen.findByText('Summary of 2026-12-21')).toBeOnTheScreen();
});

test('loads older weeks at the end of the list', async () => {
  await renderHistory(({query}) =>
    query.cursor
      ? buildReportPage(buildWeeks('2026-12-21'))
      : buildReportPage(buildWeeks('2026-12-28'), {nextCursor: 'page-2'}),
  );

  expect(await screen.findByText('21 Dec – 27 Dec')).toBeOnTheScreen();
});

test('introduces the characters before the first report', async () => {
  await renderHistory(() => buildReportPage([]));

  expect(await screen.findByText('Knit 500 rows or more')).toBeOnTheScreen();
});

test('offers Retry when nothing can be loaded', async () => {
  await renderApp({initialRoute: 'ReportHistory', isOnline: false});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('shows the stored weeks offline after a restart', async () => {
  const {platform} = await renderHistory(() =>
    buildReportPage(buildWeeks('2026-12-21')),
  );
  await screen.findByText('21 Dec – 27 Dec');
  await act(async () => platform.device.setOnline(false));

  await restartApp(platform, {initialRoute: 'ReportHistory'});

  expect(await screen.findByText('21 Dec – 27 Dec')).toBeOnTheScreen();
});
