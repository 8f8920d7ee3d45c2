import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {StyleProp, ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {type ColorName, radii, sizes} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {Icon} from './Icon';

export interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  /** `surface` is for buttons over photos. */
  variant?: 'plain' | 'muted' | 'surface' | 'primary';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize,
  isDisabled,
  style,
}: IconButtonProps) => {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      <Icon
        icon={icon}
        size={iconSize}
        color={variant === 'primary' ? 'onPrimary' : color}
      />
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  muted: {backgroundColor: colors.surfaceMuted},
  surface: {backgroundColor: colors.surface},
  primary: {backgroundColor: colors.primary},
}));
