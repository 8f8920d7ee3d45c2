import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';

/** A large heart that grows over its parent and fades, once per mount. */
export const HeartBurst = () => {
  const scale = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.min(scale.get(), 0.95),
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(1.15, {duration: 160}),
        withTiming(1, {duration: 100}),
        withDelay(320, withTiming(0, {duration: 160})),
      ),
    );
  }, [scale]);

  return (
    <Animated.View style={[styles.burst, burstStyle]}>
      <Icon icon={faHeart} size={96} color="onScrim" />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  burst: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
