import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import clamp from 'lodash/clamp';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import type {NumberLimits} from '../lib/domain/fieldSchemas';
import {parseInteger} from '../lib/domain/textInput';
import {createThemedStyles, useColors} from '../styles/theme';
import {fonts, sizes, typography} from '../styles/tokens';
import {IconButton} from './IconButton';

export interface StepperProps {
  label: string;
  /** The text as typed. */
  value: string;
  /** Shown, and counted from, while `value` is blank. */
  placeholderValue?: number;
  increment?: number;
  limits: NumberLimits;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A whole number that can be typed, or changed with minus and plus. */
export const Stepper = ({
  label,
  value,
  placeholderValue = 0,
  increment = 1,
  limits,
  onChange,
  ref,
}: StepperProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const currentValue = parseInteger(value) ?? placeholderValue;

  const changeBy = (difference: number) =>
    onChange(
      String(clamp(currentValue + difference, limits.minimum, limits.maximum)),
    );

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={faMinus}
        iconSize={16}
        variant="muted"
        label={t('common.decrease', {label})}
        isDisabled={currentValue <= limits.minimum}
        onPress={() => changeBy(-increment)}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        placeholder={String(placeholderValue)}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        icon={faPlus}
        iconSize={16}
        variant="muted"
        label={t('common.increase', {label})}
        isDisabled={currentValue >= limits.maximum}
        onPress={() => changeBy(increment)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  input: {
    width: 72,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.serif,
    fontSize: typography.sectionTitle.fontSize,
    color: colors.text,
  },
}));
