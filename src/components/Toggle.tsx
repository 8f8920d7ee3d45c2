import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createThemedStyles} from '../styles/theme';
import {radii, sizes} from '../styles/tokens';
import {AppPressable} from './AppPressable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

export const Toggle = ({label, isOn, onChange, isDisabled}: ToggleProps) => {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 160})},
    ],
  }));

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.controlTrack,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onScrim,
  },
}));
