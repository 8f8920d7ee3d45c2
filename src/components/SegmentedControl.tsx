import {View} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {radii, sizes, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="control"
                maxFontSizeMultiplier={1.4}
                color={isSelected ? 'text' : 'textMuted'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: {flex: 1, minHeight: sizes.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.field - 3,
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
