import type {ReactNode} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FieldError} from '../../components/Field';
import {Stepper, type StepperProps} from '../../components/Stepper';
import {spacing} from '../../styles/tokens';

interface StepperRowProps<Values extends FieldValues, Output> extends Omit<
  StepperProps,
  'value' | 'onChange' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  detail?: string;
  /** Shown under the label and the stepper. */
  children?: ReactNode;
}

/** A card row with a `Stepper` that is bound to a react-hook-form field. */
export const StepperRow = <Values extends FieldValues, Output>({
  control,
  name,
  detail,
  children,
  ...stepperProps
}: StepperRowProps<Values, Output>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{stepperProps.label}</AppText>
          {detail ? (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          ) : null}
        </View>
        <Stepper
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          {...stepperProps}
        />
      </View>
      {children}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  texts: {flex: 1},
});
