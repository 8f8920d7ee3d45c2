import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';

import {useColors} from '../styles/theme';
import type {ColorName} from '../styles/tokens';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(({icon, size = 18, color = 'text'}: IconProps) => {
  const colors = useColors();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
