import {buildProject} from '../../../dev/testing/exampleData';
import {cases, defaults} from '../../../server/tests/progress_cases.json';
import {
  applyFieldChanges,
  applyNewStep,
  applyRestart,
  applyStepRowsChange,
  isProgressComplete,
} from './progress';

const APPLY_FUNCTION_BY_KIND = {
  createStep: (project, {step}) => applyNewStep(project, step),
  updateProject: (project, {changes}, today) =>
    applyFieldChanges(project, changes, today),
  changeStepRows: (project, {step, newRowsAdded}) =>
    applyStepRowsChange(project, step, newRowsAdded),
  restartProject: applyRestart,
};

test.each(cases)('$name', ({today, project, operation, expected}) => {
  const initialProject = buildProject({...defaults, ...project});
  const applyOperation = APPLY_FUNCTION_BY_KIND[operation.kind];

  const changedProject = applyOperation(initialProject, operation, today);

  expect(changedProject).toMatchObject(expected);
});

test.each([
  [199, false],
  [200, true],
  [210, true],
])('%i of 200 rows is complete: %s', (rowsDone, expected) => {
  const project = buildProject({
    progressMode: 'rows',
    progressPercent: 100,
    rowsTotal: 200,
    rowsDone,
  });

  expect(isProgressComplete(project)).toBe(expected);
});

test('percent mode is complete at 100 percent, regardless of its rows', () => {
  const project = buildProject({progressPercent: 100, rowsTotal: 200});

  expect(isProgressComplete(project)).toBe(true);
});
