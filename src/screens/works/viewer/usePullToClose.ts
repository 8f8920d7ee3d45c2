import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {scheduleOnRN} from 'react-native-worklets';
import type {GalleryProps} from 'react-native-zoom-toolkit';

type PullHandler = NonNullable<GalleryProps['onVerticalPull']>;

const MIN_PULL_DISTANCE = 160;

/** Returns an `onVerticalPull` worklet that goes back when a photo is pulled down. */
export const usePullToClose = (): PullHandler => {
  const navigation = useNavigation();

  // The gallery reports each frame of the pull, and only the first may go back.
  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  return useCallback<PullHandler>(
    ({translateY}) => {
      'worklet';
      // `released` is not usable: with reduced motion, the gallery resets it before reporting it.
      if (translateY >= MIN_PULL_DISTANCE) {
        scheduleOnRN(closeViewer);
      }
    },
    [closeViewer],
  );
};
