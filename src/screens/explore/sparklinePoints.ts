import type {TrendPoint} from '../../lib/api/generated';

interface Point {
  x: number;
  y: number;
}

// Lower limits of the vertical axis, in projects and relative to the highest count. With them a
// small change looks small.
const MIN_COUNT_SPAN = 4;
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
  const countSpan = Math.max(
    maxCount - minCount,
    MIN_COUNT_SPAN,
    maxCount * MIN_RELATIVE_SPAN,
  );
  const daySpan = Math.max(...history.map(point => point.daysAgo));

  return history.map(({daysAgo, projectCount}) => ({
    x: width * (1 - daysAgo / daySpan),
    y: height * (0.5 - (projectCount - middleCount) / countSpan),
  }));
};
