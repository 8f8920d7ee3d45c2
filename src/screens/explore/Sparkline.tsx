import {View} from 'react-native';
import Svg, {Circle, G, Polyline} from 'react-native-svg';

import type {TrendPoint} from '../../lib/api/generated';
import {useColors} from '../../styles/theme';
import {computeSparklinePoints} from './sparklinePoints';

interface SparklineProps {
  history: TrendPoint[];
}

const LINE_WIDTH = 56;
const LINE_HEIGHT = 18;
const DOT_RADIUS = 3;

/** Hidden from screen readers, which get the counts from `describeBrand`. */
export const Sparkline = ({history}: SparklineProps) => {
  const colors = useColors();
  const points = computeSparklinePoints(history, LINE_WIDTH, LINE_HEIGHT);
  const lastPoint = points.at(-1);
  if (!lastPoint) {
    return null;
  }

  return (
    <View aria-hidden>
      <Svg
        width={LINE_WIDTH + 2 * DOT_RADIUS}
        height={LINE_HEIGHT + 2 * DOT_RADIUS}>
        <G transform={`translate(${DOT_RADIUS} ${DOT_RADIUS})`}>
          <Polyline
            points={points.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={DOT_RADIUS}
            fill={colors.primary}
          />
        </G>
      </Svg>
    </View>
  );
};
