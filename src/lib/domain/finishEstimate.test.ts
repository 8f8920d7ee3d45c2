import {buildProject, buildStep} from '../../../dev/testing/exampleData';
import {estimateFinishDate} from './finishEstimate';

const TODAY = '2027-01-14';
const PROJECT = buildProject({
  progressMode: 'rows',
  rowsDone: 140,
  rowsTotal: 200,
});

const buildSteps = (dates, rowsAdded = 28) =>
  dates.map(date => buildStep(PROJECT, {date, rowsAdded}));

// 84 rows in 14 days are 6 rows per day.
const STEPS = buildSteps(['2027-01-14', '2027-01-07', '2027-01-01']);

test('60 remaining rows at 6 rows per day take 10 days', () => {
  expect(estimateFinishDate(PROJECT, STEPS, TODAY)).toBe('2027-01-24');
});

test('a partial day rounds up', () => {
  const project = {...PROJECT, rowsDone: 199};

  expect(estimateFinishDate(project, STEPS, TODAY)).toBe('2027-01-15');
});

test.each([
  ['precedes the 14 days', buildSteps(['2026-12-31'])],
  ['is dated after today', buildSteps(['2027-01-15'])],
  ['shares its date with another', buildSteps(['2027-01-07'])],
  ['has no rows', buildSteps(['2027-01-03'], null)],
])('there is no estimate if the third step %s', (_name, thirdSteps) => {
  const steps = [...buildSteps(['2027-01-14', '2027-01-07']), ...thirdSteps];

  expect(estimateFinishDate(PROJECT, steps, TODAY)).toBeNull();
});

test.each([
  ['is in percent mode', {progressMode: 'percent'}],
  ['is frogged', {status: 'frogged'}],
  ['is finished', {status: 'finished'}],
  ['has no rows left', {rowsDone: 200}],
  ['would take over ten years', {rowsTotal: 1_000_000}],
])('there is no estimate if the project %s', (_name, fields) => {
  expect(estimateFinishDate({...PROJECT, ...fields}, STEPS, TODAY)).toBeNull();
});
