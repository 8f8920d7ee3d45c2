// Report weeks run from Monday to Sunday in the device's time zone, which the server also uses.
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

import {addCalendarDays, type CalendarDate, toCalendarDate} from './dates';

export const getWeekStart = (instant: Date): CalendarDate =>
  toCalendarDate(startOfISOWeek(instant));

export const getWeekEnd = (weekStart: CalendarDate): CalendarDate =>
  addCalendarDays(weekStart, 6);

export const getNextWeekStart = (weekStart: CalendarDate): CalendarDate =>
  addCalendarDays(weekStart, 7);

export const getPreviousWeekStart = (weekStart: CalendarDate): CalendarDate =>
  addCalendarDays(weekStart, -7);

/** When the server writes the report of the week. */
export const getReportTime = (weekStart: CalendarDate): Date =>
  parseISO(`${getNextWeekStart(weekStart)}T09:00`);

/** When the device announces the report itself, if it has fetched no notification by then. */
export const getTriggerTime = (weekStart: CalendarDate): Date =>
  parseISO(`${getNextWeekStart(weekStart)}T10:00`);

/** Returns the first week, from `minWeekStart` on, whose trigger time is after `now`. */
export const getNextTriggerWeekStart = (
  now: Date,
  minWeekStart: CalendarDate,
): CalendarDate => {
  const currentWeekStart = getWeekStart(now);
  const previousWeekStart = getPreviousWeekStart(currentWeekStart);
  const weekStart =
    getTriggerTime(previousWeekStart) > now
      ? previousWeekStart
      : currentWeekStart;
  return weekStart > minWeekStart ? weekStart : minWeekStart;
};
