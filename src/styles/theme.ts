import {StyleSheet, useColorScheme} from 'react-native';

import {type Colors, darkColors, lightColors} from './tokens';

export const useIsDarkTheme = (): boolean => useColorScheme() === 'dark';

export const useColors = (): Colors =>
  useIsDarkTheme() ? darkColors : lightColors;

/** Builds a style sheet per theme once, and returns a hook that selects the current one. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
};
