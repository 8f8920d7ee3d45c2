import {
  buildBrandTrend,
  buildColorTrend,
} from '../../../dev/testing/exampleTrends';
import {createI18n} from '../../lib/i18n/createI18n';
import {describeBrand, describeColor, formatShare} from './trendDescriptions';

const {t} = createI18n('en');

test('a brand without history is described without movement', () => {
  expect(describeBrand(t, buildBrandTrend())).toBe(
    'Number 1. Harbour Mill. 1 project',
  );
});

test.each([
  [{rankChange: 3}, 'Up 3 places since last week'],
  [{rankChange: -1}, 'Down 1 place since last week'],
  [{rankChange: 0}, 'Same place as last week'],
  [{isNew: true}, 'New this week'],
])('the movement %j is described as "%s"', (movement, expectedText) => {
  expect(describeBrand(t, buildBrandTrend(movement))).toContain(expectedText);
});

test('a sparkline is described by its counts', () => {
  const history = [
    {daysAgo: 7, projectCount: 4},
    {daysAgo: 0, projectCount: 9},
  ];

  expect(describeBrand(t, buildBrandTrend({history}))).toContain(
    'Projects week by week, oldest first: 4, 9',
  );
});

test('a swatch is described by its rank, name, share, count and movement', () => {
  const color = buildColorTrend({
    rank: 2,
    share: 0.194,
    projectCount: 31,
    rankChange: 1,
  });

  expect(describeColor(t, color)).toBe(
    'Number 2. Blue. 19%. 31 projects. Up 1 place since last week',
  );
});

test.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.005, '1%'],
])('a share of %d is shown as %s', (share, expectedText) => {
  expect(formatShare(t, share)).toBe(expectedText);
});
