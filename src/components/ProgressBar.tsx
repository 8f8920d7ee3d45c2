import range from 'lodash/range';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {useColors} from '../styles/theme';

interface ProgressBarProps {
  percent: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

interface StitchChainProps {
  percent: number;
  width: number;
  height: number;
}

// Lengths as fractions of the bar's height.
const STITCH_PITCH = 0.72;
const STITCH_DEPTH = 0.46;
const STROKE_WIDTH = 0.29;

/** Only 0 % shows no stitch, and only 100 % shows all of them. */
const countKnittedStitches = (percent: number, stitchCount: number): number =>
  percent >= 100
    ? stitchCount
    : Math.min(stitchCount - 1, Math.ceil((percent * stitchCount) / 100));

const StitchChain = ({percent, width, height}: StitchChainProps) => {
  const colors = useColors();
  const strokeWidth = height * STROKE_WIDTH;
  const depth = height * STITCH_DEPTH;
  const span = width - strokeWidth - depth;
  const stitchCount = Math.max(
    2,
    Math.round(span / (height * STITCH_PITCH)) + 1,
  );
  const pitch = span / (stitchCount - 1);
  const knittedCount = countKnittedStitches(percent, stitchCount);
  const revealStyle = useAnimatedStyle(() => ({
    width: withTiming(Math.min(width, (knittedCount + 1) * pitch)),
  }));

  const renderStitches = (count: number, color: string) => {
    const inset = strokeWidth / 2;
    const armHeight = height / 2 - inset;
    const path = range(count)
      .map(
        index =>
          `M${(inset + index * pitch).toFixed(2)} ${inset}l${depth} ${armHeight}l${-depth} ${armHeight}`,
      )
      .join('');
    return (
      <Svg width={width} height={height} style={styles.stitches}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

  return (
    <>
      {renderStitches(stitchCount, colors.border)}
      <Animated.View style={[styles.reveal, revealStyle]}>
        {renderStitches(knittedCount, colors.primary)}
      </Animated.View>
    </>
  );
};

/** A chain of knit stitches that fills the available width. */
export const ProgressBar = memo(
  ({percent, height = 14, style}: ProgressBarProps) => {
    const {t} = useTranslation();
    const [width, setWidth] = useState(0);

    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('knitting.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[{height}, style]}>
        {width > 0 && (
          <StitchChain percent={percent} width={width} height={height} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stitches: {position: 'absolute'},
  reveal: {position: 'absolute', height: '100%', overflow: 'hidden'},
});
