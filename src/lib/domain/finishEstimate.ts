import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import {addCalendarDays, type CalendarDate} from './dates';
import type {Project, Step} from './diary';

const WINDOW_DAY_COUNT = 14;
const MIN_ACTIVE_DAY_COUNT = 3;
// A mistyped `rowsTotal` could otherwise give a year that a `CalendarDate` cannot hold.
const MAX_REMAINING_DAY_COUNT = 3650;

/** Extrapolates the mean rows per day of the 14 days up to `today`. Returns null without enough data. */
export const estimateFinishDate = (
  project: Project,
  steps: Step[],
  today: CalendarDate,
): CalendarDate | null => {
  const remainingRowCount = (project.rowsTotal ?? 0) - project.rowsDone;
  if (
    project.status !== 'in_progress' ||
    project.progressMode !== 'rows' ||
    remainingRowCount <= 0
  ) {
    return null;
  }

  const windowStart = addCalendarDays(today, 1 - WINDOW_DAY_COUNT);
  const recentSteps = steps.filter(
    ({date, rowsAdded}) => rowsAdded && date >= windowStart && date <= today,
  );
  if (uniqBy(recentSteps, 'date').length < MIN_ACTIVE_DAY_COUNT) {
    return null;
  }

  const remainingDayCount = Math.ceil(
    (remainingRowCount * WINDOW_DAY_COUNT) / sumBy(recentSteps, 'rowsAdded'),
  );
  return remainingDayCount <= MAX_REMAINING_DAY_COUNT
    ? addCalendarDays(today, remainingDayCount)
    : null;
};
