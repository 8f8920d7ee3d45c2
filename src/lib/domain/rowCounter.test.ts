import {
  changeCountedRows,
  getMaxRowNumber,
  getRepeatPosition,
  removeLatestRows,
} from './rowCounter';

const MONDAY = {date: '2027-01-04', rowCount: 5};
const TUESDAY = {date: '2027-01-05', rowCount: 2};

test('rows of a new date are kept apart from earlier ones', () => {
  expect(changeCountedRows([MONDAY], TUESDAY.date, 2)).toEqual([
    MONDAY,
    TUESDAY,
  ]);
});

test('dates stay in order when the device date moves backwards', () => {
  expect(changeCountedRows([TUESDAY], MONDAY.date, 5)).toEqual([
    MONDAY,
    TUESDAY,
  ]);
});

test('subtracting more rows than a date has leaves other dates unchanged', () => {
  expect(changeCountedRows([MONDAY, TUESDAY], MONDAY.date, -9)).toEqual([
    TUESDAY,
  ]);
});

test('removing the latest rows continues into the previous date', () => {
  expect(removeLatestRows([MONDAY, TUESDAY], 3)).toEqual([
    {...MONDAY, rowCount: 4},
  ]);
});

test('removing more rows than were counted leaves none', () => {
  expect(removeLatestRows([MONDAY, TUESDAY], 8)).toEqual([]);
});

test('the rows of one date are limited to those of one step', () => {
  expect(getMaxRowNumber(100, [MONDAY, TUESDAY], TUESDAY.date)).toBe(10_105);
});

test('the row number is limited to the rows of one project', () => {
  expect(getMaxRowNumber(999_000, [], TUESDAY.date)).toBe(1_000_000);
});

test.each([
  [20, 0],
  [21, 1],
  [28, 8],
  [29, 1],
  [19, 7],
  [12, 8],
])('in a repeat of 8 after row 20, row %i has position %i', (row, expected) => {
  expect(getRepeatPosition({length: 8, rowOffset: 20}, row)).toBe(expected);
});
