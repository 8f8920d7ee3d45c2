import range from 'lodash/range';
import uniq from 'lodash/uniq';

import {FakeStorage} from '../../../dev/fakes/FakeStorage';
import {buildStepFields} from '../../../dev/testing/exampleData';
import {advanceTime, startHeadlessApp} from '../../../dev/testing/HeadlessApp';
import {sumCountedRows} from '../domain/rowCounter';
import {
  selectDiaryEntries,
  selectHasDeviceOnlyData,
} from '../store/diarySelectors';
import {projectsFetched} from '../store/diarySlice';
import {getRepeatName, selectRowCounter} from '../store/rowCounterSelectors';
import {storedValueChanged} from '../store/storedValuesSlice';
import {
  correctRowNumber,
  countRow,
  createCountedStep,
  deleteProjectAndCounter,
  logCountedDays,
} from './rowCounter';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';

let app;
let projectId;

beforeEach(async () => {
  app = await startHeadlessApp();
  projectId = await app.addProject();
  await app.addStep(projectId, {rowsAdded: 100});
});

afterEach(() => app.stopServices());

const runAction = async action => {
  await app.store.dispatch(action);
  await advanceTime();
};

const countRows = async (rowCount, date = MONDAY) => {
  jest.setSystemTime(new Date(`${date}T12:00:00`));
  await Promise.all(
    range(rowCount).map(() => app.store.dispatch(countRow(projectId))),
  );
  await advanceTime();
};

const logRows = (rowsAdded, date = MONDAY) =>
  runAction(
    createCountedStep(projectId, MONDAY, buildStepFields({date, rowsAdded})),
  );

const correctCount = rowNumber =>
  runAction(correctRowNumber(app.getEntry(projectId).project, rowNumber));

const storeRepeat = () =>
  runAction(
    storedValueChanged({
      name: getRepeatName(projectId),
      value: {length: 8, rowOffset: 0},
    }),
  );

const getCountedDays = () => selectRowCounter(app.state, projectId).days;

const getRowNumber = () =>
  app.getEntry(projectId).project.rowsDone + sumCountedRows(getCountedDays());

/** Runs `operation` offline, and returns the row number that a restart shows after each of its storage writes. */
const listRowNumbersAfterEachWrite = async operation => {
  await app.setOnline(false);
  const {storage} = app.platform;
  const setMany = storage.setMany.bind(storage);
  const snapshots = [];
  storage.setMany = async entries => {
    await setMany(entries);
    snapshots.push(Object.fromEntries(storage.values));
  };
  await operation();

  const rowNumbers = [];
  for (const snapshot of snapshots) {
    const restoredStorage = new FakeStorage();
    await restoredStorage.setMany(snapshot);
    await app.restartProcess({...app.platform, storage: restoredStorage});
    rowNumbers.push(getRowNumber());
  }
  return rowNumbers;
};

test('rapid taps all survive a restart', async () => {
  await countRows(25);

  await app.restartProcess();

  expect(getRowNumber()).toBe(125);
});

test('a tap writes only the storage key of its counter', async () => {
  const setMany = jest.spyOn(app.platform.storage, 'setMany');

  await countRows(1);

  const keys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
  expect(keys).toEqual([expect.stringContaining(`rowCounter/${projectId}`)]);
});

test('a tap does not recompute the diary', async () => {
  const expectedEntries = selectDiaryEntries(app.state);

  await countRows(1);

  expect(selectDiaryEntries(app.state)).toBe(expectedEntries);
});

test('termination during logging neither loses nor duplicates rows', async () => {
  await countRows(5, MONDAY);
  await countRows(2, TUESDAY);

  const rowNumbers = await listRowNumbersAfterEachWrite(() =>
    runAction(logCountedDays(projectId)),
  );

  expect(uniq(rowNumbers)).toEqual([107]);
});

test('a correction below the logged rows is stored in one transaction', async () => {
  await countRows(5);

  const rowNumbers = await listRowNumbersAfterEachWrite(() => correctCount(90));

  expect(uniq(rowNumbers)).toEqual([90]);
});

test('rows stay on the counter if their step cannot be stored', async () => {
  await countRows(5);
  app.platform.storage.isWriteFailing = true;

  await expect(logRows(5)).rejects.toThrow();

  expect(getCountedDays()).toEqual([{date: MONDAY, rowCount: 5}]);
});

test('logging fewer rows than were counted keeps the remainder', async () => {
  await countRows(5);

  await logRows(3);

  expect(getCountedDays()).toEqual([{date: MONDAY, rowCount: 2}]);
});

test('a step that is moved to another date still takes its counted rows', async () => {
  await countRows(5, MONDAY);

  await logRows(5, TUESDAY);

  expect(getCountedDays()).toEqual([]);
});

test('a higher correction adds the difference to today', async () => {
  await countRows(5);

  await correctCount(108);

  expect(getCountedDays()).toEqual([{date: MONDAY, rowCount: 8}]);
});

test('a lower correction removes the latest counted rows first', async () => {
  await countRows(5, MONDAY);
  await countRows(2, TUESDAY);

  await correctCount(104);

  expect(getCountedDays()).toEqual([{date: MONDAY, rowCount: 4}]);
});

test('unlogged rows make sign-out warn', async () => {
  await countRows(1);

  expect(selectHasDeviceOnlyData(app.state)).toBe(true);
});

test('logged and synced rows do not make sign-out warn', async () => {
  await countRows(1);

  await logRows(1);

  expect(selectHasDeviceOnlyData(app.state)).toBe(false);
});

test('a pattern repeat does not make sign-out warn', async () => {
  await storeRepeat();

  expect(selectHasDeviceOnlyData(app.state)).toBe(false);
});

test('deleting a project deletes its counter and repeat', async () => {
  await countRows(1);
  await storeRepeat();

  await runAction(deleteProjectAndCounter(projectId));

  expect(Object.keys(app.state.storedValues)).not.toContainEqual(
    expect.stringContaining(projectId),
  );
});

test('a fetch without the project deletes its counter', async () => {
  await countRows(1);

  await runAction(projectsFetched([]));

  expect(getCountedDays()).toEqual([]);
});

test('a fetch keeps the counter of a project that has not synced', async () => {
  await app.setOnline(false);
  projectId = await app.addProject();
  await countRows(1);

  await runAction(projectsFetched([]));

  expect(getRowNumber()).toBe(1);
});
