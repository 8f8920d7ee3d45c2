import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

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
