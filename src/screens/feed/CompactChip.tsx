import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {ColorFamily} from '../../lib/api/generated';
import {createThemedStyles} from '../../styles/theme';
import {radii, sizes} from '../../styles/tokens';

interface CompactChipProps {
  accessibilityLabel?: string;
  leading?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

interface ColorDotProps {
  colorFamily: ColorFamily;
  colorHex?: string | null;
}

export const ColorDot = (props: ColorDotProps) => {
  const styles = useStyles();

  return <YarnSwatch {...props} stitchWidth={3} style={styles.dot} />;
};

/** A small, muted pill inside a full-size touch target. */
export const CompactChip = ({
  accessibilityLabel,
  leading,
  onPress,
  children,
}: CompactChipProps) => {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={styles.pill}>
        {leading}
        <AppText variant="caption" numberOfLines={1} style={styles.label}>
          {children}
        </AppText>
      </View>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: {flexShrink: 1},
  // The outline shows a yarn that has the pill's color.
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlTrack,
  },
}));
