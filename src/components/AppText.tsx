import {Text, type TextProps, type TextStyle} from 'react-native';

import {useColors} from '../styles/theme';
import {type ColorName, type TextVariant, typography} from '../styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors();

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
};
