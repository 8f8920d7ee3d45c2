import {StyleSheet, View} from 'react-native';

import {useColors} from '../styles/theme';
import {type ColorName, radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A small pill that is not interactive. */
export const Badge = ({
  label,
  color = 'text',
  backgroundColor = 'surfaceMuted',
}: BadgeProps) => {
  const colors = useColors();

  return (
    <View style={[styles.badge, {backgroundColor: colors[backgroundColor]}]}>
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
});
