import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useColors} from '../styles/theme';
import {radii} from '../styles/tokens';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** Pulses its `SkeletonBlock`s, and is announced as loading. */
export const Skeleton = ({children, style}: SkeletonProps) => {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);

  // With reduced motion, Reanimated keeps the initial value.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, {opacity}]}>
      {children}
    </Animated.View>
  );
};

export const SkeletonBlock = ({
  width = '100%',
  height,
  radius = radii.pill,
}: SkeletonBlockProps) => {
  const colors = useColors();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
};
