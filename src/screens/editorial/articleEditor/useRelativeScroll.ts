import {useRef} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** Returns `scrollBy` for the `ScrollView` that receives `scrollViewProps`. */
export const useRelativeScroll = () => {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  };

  const scrollBy = (distance: number) =>
    ref.current?.scrollTo({y: offsetRef.current + distance, animated: false});

  return {scrollBy, scrollViewProps: {ref, onScroll, scrollEventThrottle: 16}};
};
