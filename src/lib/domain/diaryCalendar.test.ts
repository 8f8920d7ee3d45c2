import {buildProject, buildStep} from '../../../dev/testing/exampleData';
import {
  getFeaturedStep,
  getInitialDate,
  getMonthTotals,
  groupStepsByDate,
} from './diaryCalendar';

const buildStepsByDate = stepFields => {
  const project = buildProject();
  const steps = stepFields.map(fields => buildStep(project, fields));
  return groupStepsByDate({[project.id]: {project, steps}});
};

test('a step with a photo represents its day before a newer step without one', () => {
  const date = '2027-01-04';
  const stepsByDate = buildStepsByDate([
    {date, createdAt: '2027-01-04T18:00:00Z'},
    {date, createdAt: '2027-01-04T09:00:00Z', photoIds: ['brim']},
  ]);

  expect(getFeaturedStep(stepsByDate[date]).step.photoIds).toEqual(['brim']);
});

test('month totals exclude the adjacent months', () => {
  const stepsByDate = buildStepsByDate([
    {date: '2027-02-01', rowsAdded: 100},
    {date: '2027-01-31', rowsAdded: 12},
    {date: '2027-01-01'},
    {date: '2026-12-31', rowsAdded: 100},
  ]);

  expect(getMonthTotals(stepsByDate, '2027-01-09')).toEqual({
    stepCount: 2,
    rowCount: 12,
  });
});

test.each([
  ['the current month', '2027-01-01', '2027-01-09'],
  ['a month with steps', '2026-12-01', '2026-12-18'],
  ['a month without steps', '2026-11-01', '2026-11-01'],
])('%s (%s) opens on %s', (_name, monthStart, expectedDate) => {
  const stepsByDate = buildStepsByDate([
    {date: '2027-01-04'},
    {date: '2026-12-18'},
    {date: '2026-12-02'},
  ]);

  expect(getInitialDate(stepsByDate, monthStart, '2027-01-09')).toBe(
    expectedDate,
  );
});
