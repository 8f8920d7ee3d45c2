import type {TrendPoint} from '../../lib/api/generated';

interface Point {
  x: number;
  y: number;
}

// The vertical axis spans at least this part of the highest count, so small changes look small.
const MIN_RELATIVE_SPAN = 0.3;

/** Scales `history`, which has two points or more, to a box whose origin is at the top left. */
export const computeSparklinePoints = (
  history: TrendPoint[],
  width: number,
  height: number,
): Point[] => {
  const counts = history.map(point => point.projectCount);
  const minCount = Math.min(...counts);
  const maxCount = Math.max(...counts);
  const middleCount = (minCount + maxCount) / 2;
  const countSpan = Math.max(maxCount - minCount, maxCount * MIN_RELATIVE_SPAN);
  const daySpan = Math.max(...history.map(point => point.daysAgo));

  return history.map(({daysAgo, projectCount}) => ({
    x: width * (1 - daysAgo / daySpan),
    y: height * (0.5 - (projectCount - middleCount) / countSpan),
  }));
};
