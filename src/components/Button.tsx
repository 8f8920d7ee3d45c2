import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {StyleProp, ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {type ColorName, radii, sizes, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Spinner} from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onPrimary',
  text: 'primary',
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={16} color={color} />
      )}
      <AppText
        variant={isCompact ? 'control' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 20,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: 18},
  primary: {backgroundColor: colors.primary},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: {backgroundColor: colors.accent},
  text: {paddingHorizontal: spacing.small},
  label: {flexShrink: 1},
}));
