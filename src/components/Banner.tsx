import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../styles/theme';
import {radii, sizes, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BannerProps {
  icon: IconDefinition;
  message: string;
  /** A count, or the name of the `onPress` action. */
  detail?: string;
  tone?: 'warning' | 'success' | 'primary';
  onPress?: () => void;
}

export const Banner = ({
  icon,
  message,
  detail,
  tone = 'warning',
  onPress,
}: BannerProps) => {
  const colors = useColors();

  const banner = (
    <View
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[`${tone}Container`]}]}>
      <Icon icon={icon} size={16} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {detail ? (
        <AppText variant="label" color={tone} style={onPress && styles.action}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()}>{banner}</AppPressable>
  ) : (
    banner
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
  },
  message: {flex: 1},
  action: {textDecorationLine: 'underline'},
});
