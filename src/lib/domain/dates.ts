import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';

/** A date without a time zone, as `YYYY-MM-DD`. Calendar dates compare correctly as strings. */
export type CalendarDate = string;

/** Returns the date that `instant` has in the device's time zone. */
export const toCalendarDate = (instant: Date): CalendarDate =>
  formatISO(instant, {representation: 'date'});

export const getToday = (): CalendarDate => toCalendarDate(new Date());

export const addCalendarDays = (
  date: CalendarDate,
  dayCount: number,
): CalendarDate => toCalendarDate(addDays(parseISO(date), dayCount));

/** Counts the days from `firstDate` to `lastDate`, including both. */
export const countCalendarDays = (
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): number =>
  differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export const getMonthStart = (
  date: CalendarDate,
  monthOffset = 0,
): CalendarDate =>
  toCalendarDate(addMonths(startOfMonth(parseISO(date)), monthOffset));

export const isSameCalendarMonth = (
  date: CalendarDate,
  otherDate: CalendarDate,
): boolean => date.startsWith(otherDate.slice(0, 'YYYY-MM'.length));
