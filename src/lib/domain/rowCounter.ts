// The row counter shows the project's `rowsDone` plus the counted rows that no step holds yet.
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {limits} from '../api/generatedLimits';
import type {CalendarDate} from './dates';

/** The unlogged rows of one date. A list of them is in date order and has no `rowCount` of 0. */
export interface CountedDay {
  date: CalendarDate;
  rowCount: number;
}

export interface PatternRepeat {
  length: number;
  /** The number of project rows before the first row of a repeat. */
  rowOffset: number;
}

export const sumCountedRows = (days: CountedDay[]): number =>
  sumBy(days, 'rowCount');

export const getCountedRows = (
  days: CountedDay[],
  date: CalendarDate,
): number => days.find(day => day.date === date)?.rowCount ?? 0;

/** Changes the rows of `date` by `rowDifference`, never below 0. */
export const changeCountedRows = (
  days: CountedDay[],
  date: CalendarDate,
  rowDifference: number,
): CountedDay[] => {
  const rowCount = getCountedRows(days, date) + rowDifference;
  const otherDays = days.filter(day => day.date !== date);
  return rowCount > 0
    ? sortBy([...otherDays, {date, rowCount}], 'date')
    : otherDays;
};

/** Removes the `rowCount` most recently counted rows, which can span several dates. */
export const removeLatestRows = (
  days: CountedDay[],
  rowCount: number,
): CountedDay[] => {
  const latestDay = days.at(-1);
  if (!latestDay || rowCount <= 0) {
    return days;
  }
  return removeLatestRows(
    changeCountedRows(days, latestDay.date, -rowCount),
    rowCount - latestDay.rowCount,
  );
};

/** Returns the highest row number at which the rows of `today` still fit one step and the project. */
export const getMaxRowNumber = (
  rowsDone: number,
  days: CountedDay[],
  today: CalendarDate,
): number => {
  const otherRowCount =
    rowsDone + sumCountedRows(days) - getCountedRows(days, today);
  return Math.min(
    otherRowCount + limits.StepCreateRequest.rowsAdded.maximum,
    limits.ProjectUpdateRequest.rowsDone.maximum,
  );
};

/** Returns the position of `rowNumber` in its repeat, from 1 to `length`, or 0 just before the first repeat. */
export const getRepeatPosition = (
  {length, rowOffset}: PatternRepeat,
  rowNumber: number,
): number => {
  if (rowNumber === rowOffset) {
    return 0;
  }
  // The remainder is negative after a correction to a row below `rowOffset`.
  const remainder = (rowNumber - rowOffset) % length;
  return remainder > 0 ? remainder : remainder + length;
};
