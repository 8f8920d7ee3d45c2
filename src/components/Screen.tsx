import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../styles/theme';

interface ScreenProps {
  /** Lets a photo or a tinted header extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of every screen. It stays clear of the status bar and shrinks for the keyboard. */
export const Screen = ({isFullBleed, children}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isFullBleed && {paddingTop: insets.top}]}>
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
