// Changes to a project's row counter. Each thunk reads the current state, so rapid taps all count.
// Rows move from the counter to the diary in one storage transaction.
import {type CalendarDate, getToday} from '../domain/dates';
import type {Project} from '../domain/diary';
import {
  changeCountedRows,
  removeLatestRows,
  sumCountedRows,
} from '../domain/rowCounter';
import type {StepFields} from '../domain/writes';
import {projectsFetched} from '../store/diarySlice';
import {
  getCounterName,
  getRepeatName,
  listOrphanedCounterNames,
  type RowCounter,
  selectRowCounter,
} from '../store/rowCounterSelectors';
import {storedValueChanged} from '../store/storedValuesSlice';
import type {AppThunk, StartAppListening} from '../store/types';
import {
  createStep,
  deleteProject,
  restartProject,
  updateProject,
} from './diaryWrites';

const toStoredValue = (counter: RowCounter): RowCounter | null =>
  counter.days.length > 0 ? counter : null;

const setCounter = (projectId: string, counter: RowCounter) =>
  storedValueChanged({
    name: getCounterName(projectId),
    value: toStoredValue(counter),
  });

export const countRow =
  (projectId: string): AppThunk =>
  async (dispatch, getState) => {
    const counter = selectRowCounter(getState(), projectId);
    const days = changeCountedRows(counter.days, getToday(), 1);
    dispatch(
      setCounter(projectId, {days, lastTapAt: new Date().toISOString()}),
    );
  };

export const undoRow =
  (projectId: string): AppThunk =>
  async (dispatch, getState) => {
    const counter = selectRowCounter(getState(), projectId);
    const days = removeLatestRows(counter.days, 1);
    dispatch(setCounter(projectId, {days, lastTapAt: null}));
  };

/** Makes the counter show `rowNumber`. A number below the logged rows also lowers `project.rowsDone`. */
export const correctRowNumber =
  (project: Project, rowNumber: number): AppThunk =>
  async (dispatch, getState) => {
    if (rowNumber < project.rowsDone) {
      const storedValues = {[getCounterName(project.id)]: null};
      await dispatch(
        updateProject(project.id, {rowsDone: rowNumber}, {storedValues}),
      );
      return;
    }

    const counter = selectRowCounter(getState(), project.id);
    const rowDifference =
      rowNumber - project.rowsDone - sumCountedRows(counter.days);
    const days =
      rowDifference > 0
        ? changeCountedRows(counter.days, getToday(), rowDifference)
        : removeLatestRows(counter.days, -rowDifference);
    dispatch(setCounter(project.id, {days, lastTapAt: null}));
  };

/** Creates a step, and subtracts its rows from those that were counted on `countedDate`. */
export const createCountedStep =
  (
    projectId: string,
    countedDate: CalendarDate,
    fields: StepFields,
  ): AppThunk =>
  (dispatch, getState) => {
    const counter = selectRowCounter(getState(), projectId);
    const loggedRowCount = fields.rowsAdded ?? 0;
    const days = changeCountedRows(counter.days, countedDate, -loggedRowCount);
    const storedValues = {
      [getCounterName(projectId)]: toStoredValue({...counter, days}),
    };
    return dispatch(createStep(projectId, fields, {storedValues}));
  };

/** Creates one step for each date with unlogged rows. */
export const logCountedDays =
  (projectId: string): AppThunk =>
  async (dispatch, getState) => {
    const {days} = selectRowCounter(getState(), projectId);
    for (const {date, rowCount} of days) {
      await dispatch(
        createCountedStep(projectId, date, {
          date,
          rowsAdded: rowCount,
          note: null,
          photoIds: [],
          progressAfter: null,
          confirmLowerProgress: false,
        }),
      );
    }
  };

/** The unlogged rows and the pattern repeat belong to the frogged attempt: logs the rows first, and deletes the repeat. */
export const restartProjectAndCounter =
  (projectId: string): AppThunk =>
  async dispatch => {
    await dispatch(logCountedDays(projectId));
    const storedValues = {[getRepeatName(projectId)]: null};
    await dispatch(restartProject(projectId, {storedValues}));
  };

export const deleteProjectAndCounter = (projectId: string): AppThunk =>
  deleteProject(projectId, {
    storedValues: {
      [getCounterName(projectId)]: null,
      [getRepeatName(projectId)]: null,
    },
  });

/** Deletes the counter of a project that another device deleted, so sign-out stops warning about it. */
export const registerCounterCleanup = (
  startListening: StartAppListening,
): void => {
  startListening({
    actionCreator: projectsFetched,
    effect: (_action, {dispatch, getState}) =>
      listOrphanedCounterNames(getState()).forEach(name =>
        dispatch(storedValueChanged({name, value: null})),
      ),
  });
};
