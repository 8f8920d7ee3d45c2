/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {parseISO} from 'date-fns/parseISO';

import {createI18n} from '../i18n/createI18n';
import {createFormatters} from '../i18n/formatters';
import {
  addCalendarDays,
  countCalendarDays,
  getMonthStart,
  getToday,
  isSameCalendarMonth,
  toCalendarDate,
} from './dates';

const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Asia/Seoul',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];

afterEach(() => jest.useRealTimers());

test.each([
  ['Asia/Seoul', '2027-01-03T16:00:00Z', '2027-01-04'],
  ['America/Los_Angeles', '2027-01-04T05:00:00Z', '2027-01-03'],
])('today in %s at %s is %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);
  jest.useFakeTimers({now: new Date(instant)});

  expect(getToday()).toBe(expectedDate);
});

test.each(TIME_ZONES)('a date is unchanged by a round trip in %s', timeZone => {
  setTimeZone(timeZone);

  expect(toCalendarDate(parseISO('2027-01-04'))).toBe('2027-01-04');
});

test.each(TIME_ZONES)('4 January is displayed as 4 January in %s', timeZone => {
  setTimeZone(timeZone);
  const {formatDate} = createFormatters(createI18n('en').t, 'en');

  expect(formatDate('2027-01-04', 'dayMonth')).toBe('4 Jan');
});

test.each([
  ['has 25 hours', 'America/Los_Angeles', '2026-11-01', '2026-11-02'],
  [
    'precedes a skipped midnight',
    'America/Santiago',
    '2022-09-10',
    '2022-09-11',
  ],
])('adds one day to a date that %s', (_name, timeZone, date, expectedDate) => {
  setTimeZone(timeZone);

  expect(addCalendarDays(date, 1)).toBe(expectedDate);
});

test('a day of 23 hours counts as a whole day', () => {
  setTimeZone('America/Los_Angeles');

  expect(countCalendarDays('2027-03-13', '2027-03-15')).toBe(3);
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-09', -1, '2026-12-01'],
])('the month of %s offset by %i starts on %s', (date, offset, expected) => {
  expect(getMonthStart(date, offset)).toBe(expected);
});

test('January of another year is a different month', () => {
  expect(isSameCalendarMonth('2026-01-09', '2027-01-09')).toBe(false);
});
