import type {Project, Step} from './diary';
import {computeRowsPercent, getTrackedRowsTotal} from './progress';

/** Returns the percent that the project had reached after each of `steps`, or null where it is unknown. */
export const listStepPercents = (
  project: Project,
  steps: Step[],
): (number | null)[] => {
  const rowsTotal = getTrackedRowsTotal(project);
  let rowsDone = project.rowsDone;

  return steps.map(step => {
    if (!step.rowsAdded || step.restartCount !== project.restartCount) {
      return step.progressAfter;
    }
    const rowsAfterStep = rowsDone;
    rowsDone -= step.rowsAdded;

    return (
      step.progressAfter ??
      (rowsTotal && rowsDone >= 0
        ? computeRowsPercent(rowsAfterStep, rowsTotal)
        : null)
    );
  });
};
