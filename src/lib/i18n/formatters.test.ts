import {createI18n} from './createI18n';
import {createFormatters} from './formatters';

const NOW = new Date(2027, 0, 9, 15, 0);

const getFormatters = (language = 'en') =>
  createFormatters(createI18n(language).t, language);

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2026-12-18', 'Fri 18 Dec'],
  ['2026-03-02', '2 Mar 2026'],
])('the day %s reads "%s"', (date, expectedText) => {
  expect(getFormatters().formatDay(date)).toBe(expectedText);
});

test('a Korean day has Korean order and weekday', () => {
  expect(getFormatters('ko').formatDay('2027-01-05')).toBe('1월 5일 (화)');
});

test.each([
  [-5, 'Just now'],
  [59, '59 min ago'],
  [23 * 60, '23 h ago'],
  [24 * 60, 'Yesterday'],
  [72 * 60, '6 Jan'],
])('%i minutes ago reads "%s"', (minuteCount, expectedText) => {
  const timestamp = new Date(
    NOW.getTime() - minuteCount * 60_000,
  ).toISOString();

  expect(getFormatters().formatRelativeTime(timestamp)).toBe(expectedText);
});
