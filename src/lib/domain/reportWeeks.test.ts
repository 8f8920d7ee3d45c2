import {getNextTriggerWeekStart, getWeekStart} from './reportWeeks';

test.each([
  ['2027-01-03T23:59', '2026-12-28'],
  ['2027-01-04T00:00', '2027-01-04'],
])('the week of %s starts on %s', (localTime, expectedWeekStart) => {
  expect(getWeekStart(new Date(localTime))).toBe(expectedWeekStart);
});

test.each([
  ['2027-01-10T23:59', '2027-01-04'],
  ['2027-01-11T09:59', '2027-01-04'],
  ['2027-01-11T10:00', '2027-01-11'],
])(
  'at %s the next trigger announces the week of %s',
  (localTime, expectedWeekStart) => {
    expect(getNextTriggerWeekStart(new Date(localTime), '2026-03-02')).toBe(
      expectedWeekStart,
    );
  },
);

test('an account created on Monday morning gets no trigger that day', () => {
  const now = new Date('2027-01-11T08:00');

  expect(getNextTriggerWeekStart(now, getWeekStart(now))).toBe('2027-01-11');
});
