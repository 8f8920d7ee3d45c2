import {buildProject, buildStep} from '../../../dev/testing/exampleData';
import {listStepPercents} from './timeline';

const PROJECT = buildProject({
  progressMode: 'rows',
  rowsDone: 100,
  rowsTotal: 200,
});

test('each step with rows has the percent that it reached', () => {
  const steps = [60, null, 40].map(rowsAdded =>
    buildStep(PROJECT, {rowsAdded}),
  );

  expect(listStepPercents(PROJECT, steps)).toEqual([50, null, 20]);
});

test('a percent that the knitter set takes precedence over the rows', () => {
  const steps = [buildStep(PROJECT, {rowsAdded: 100, progressAfter: 70})];

  expect(listStepPercents(PROJECT, steps)).toEqual([70]);
});

test('a step from before a restart has no percent from its rows', () => {
  const project = {...PROJECT, restartCount: 1};
  const steps = [buildStep(project, {rowsAdded: 40, restartCount: 0})];

  expect(listStepPercents(project, steps)).toEqual([null]);
});
