import {computeSparklinePoints} from './sparklinePoints';

const listYs = (previousCount, currentCount) =>
  computeSparklinePoints(
    [
      {daysAgo: 7, projectCount: previousCount},
      {daysAgo: 0, projectCount: currentCount},
    ],
    100,
    30,
  ).map(point => Math.round(point.y));

test('a large rise runs from the bottom to the top', () => {
  expect(listYs(2, 10)).toEqual([30, 0]);
});

test('equal counts give a level line in the middle', () => {
  expect(listYs(4, 4)).toEqual([15, 15]);
});

test('a rise of 2 % is nearly level', () => {
  expect(listYs(98, 100)).toEqual([16, 14]);
});

test('a rise of one project fills a quarter of the height', () => {
  expect(listYs(1, 2)).toEqual([19, 11]);
});

test('a week without a snapshot keeps its width', () => {
  const history = [28, 7, 0].map(daysAgo => ({daysAgo, projectCount: 1}));

  const points = computeSparklinePoints(history, 100, 30);

  expect(points.map(point => point.x)).toEqual([0, 75, 100]);
});
