import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '../../styles/tokens';

interface HeroScroll {
  isCollapsed: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether a top photo of `heroHeight` has scrolled behind the `HeroHeader`. */
export const useHeroScroll = (heroHeight: number): HeroScroll => {
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - insets.top - sizes.header;

  return {
    isCollapsed,
    handleScroll: event =>
      setIsCollapsed(event.nativeEvent.contentOffset.y >= collapseOffset),
  };
};
