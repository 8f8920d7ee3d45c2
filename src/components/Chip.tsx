import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {type ColorName, radii, sizes, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `radio` or `checkbox` chip announces `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  color?: ColorName;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point touch target, so wrapped rows of chips need no row gap. */
export const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  color = 'text',
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) => {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : color;

  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon icon={icon} size={13} color={contentColor} />}
        <AppText
          variant="control"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={13} color={contentColor} />
        )}
      </View>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
