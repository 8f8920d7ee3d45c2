import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppDispatch, useAppSelector} from '../lib/hooks/store';
import {selectToast, toastDismissed} from '../lib/store/toastSlice';
import {createThemedStyles} from '../styles/theme';
import {radii, sizes, spacing} from '../styles/tokens';
import {AppText} from './AppText';

const DURATION_MS = 5000;

/** Sits under the header, where neither the keyboard nor a bottom bar covers it. */
export const Toast = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }

  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.toast, {top: insets.top + sizes.header + spacing.small}]}>
      <AppText role="alert" variant="control" color="background">
        {toast.message}
      </AppText>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
