// Status and progress rules. The server applies the same rules;
// server/tests/progress_cases.json drives both test suites.
import type {CalendarDate} from './dates';
import type {Project, Step} from './diary';

const getEarlierDate = (
  date: CalendarDate,
  other: CalendarDate | null,
): CalendarDate => (other && other < date ? other : date);

const getLaterDate = (
  date: CalendarDate,
  other: CalendarDate | null,
): CalendarDate => (other && other > date ? other : date);

/** Rounds half up in integer arithmetic, so the result equals the server's. */
export const computeRowsPercent = (
  rowsDone: number,
  rowsTotal: number,
): number =>
  Math.min(100, Math.floor((200 * rowsDone + rowsTotal) / (2 * rowsTotal)));

/** Returns `rowsTotal` in rows mode. Percent mode keeps the value but does not use it. */
export const getTrackedRowsTotal = (project: Project): number | null =>
  project.progressMode === 'rows' ? project.rowsTotal : null;

/** Rows mode compares the rows, because 199 of 200 already rounds to 100 %. */
export const isProgressComplete = (project: Project): boolean => {
  const rowsTotal = getTrackedRowsTotal(project);
  return rowsTotal === null
    ? project.progressPercent === 100
    : project.rowsDone >= rowsTotal;
};

const updateProgressPercent = (project: Project): Project => {
  if (project.status === 'finished') {
    return {...project, progressPercent: 100};
  }
  if (project.progressMode === 'rows' && project.rowsTotal) {
    return {
      ...project,
      progressPercent: computeRowsPercent(project.rowsDone, project.rowsTotal),
    };
  }
  return project;
};

const addRows = (project: Project, rowDifference: number): Project =>
  updateProgressPercent({
    ...project,
    rowsDone: Math.max(0, project.rowsDone + rowDifference),
  });

/** Returns the end date of a project that is marked finished on `today`. */
export const getFinishDate = (
  dates: Pick<Project, 'startDate' | 'endDate'>,
  today: CalendarDate,
): CalendarDate => dates.endDate ?? getLaterDate(today, dates.startDate);

export const applyFieldChanges = (
  project: Project,
  changes: Partial<Project>,
  today: CalendarDate,
): Project => {
  const changedProject = {...project, ...changes};
  if (changes.status === 'finished') {
    changedProject.endDate = getFinishDate(changedProject, today);
  }
  return updateProgressPercent(changedProject);
};

export const applyNewStep = (
  project: Project,
  step: Pick<Step, 'date' | 'rowsAdded' | 'progressAfter'>,
): Project => {
  const changedProject = {...project};
  if (step.rowsAdded || step.progressAfter !== null) {
    if (project.status === 'planned') {
      changedProject.status = 'in_progress';
    }
    changedProject.startDate ??= getEarlierDate(step.date, project.endDate);
  }

  if (step.progressAfter !== null) {
    changedProject.progressMode = 'percent';
    changedProject.progressPercent = step.progressAfter;
  }
  return addRows(changedProject, step.rowsAdded ?? 0);
};

/** Moves `rowsDone` by the difference, unless `step` predates a restart of `project`. */
export const applyStepRowsChange = (
  project: Project,
  step: Pick<Step, 'rowsAdded' | 'restartCount'>,
  newRowsAdded: number | null,
): Project =>
  step.restartCount === project.restartCount
    ? addRows(project, (newRowsAdded ?? 0) - (step.rowsAdded ?? 0))
    : project;

export const applyRestart = (project: Project): Project => {
  if (project.status !== 'frogged') {
    return project;
  }
  return {
    ...project,
    status: 'in_progress',
    restartCount: project.restartCount + 1,
    rowsDone: 0,
    progressPercent: 0,
    endDate: null,
  };
};
