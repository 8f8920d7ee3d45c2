import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {radii, sizes, spacing} from '../styles/tokens';
import {AppText} from './AppText';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a count. */
  labelDetail?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface FieldErrorProps {
  message: string | undefined;
}

export const FieldError = ({message}: FieldErrorProps) =>
  message ? (
    <AppText role="alert" aria-live="polite" variant="caption" color="accent">
      {message}
    </AppText>
  ) : null;

/** A control with its label above it, and its error or hint under it. */
export const Field = ({
  label,
  labelDetail,
  hint,
  error,
  style,
  children,
}: FieldProps) => (
  <View style={[styles.field, style]}>
    <View style={styles.labelRow}>
      <AppText variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {labelDetail ? (
        <AppText variant="label" color="textMuted">
          {labelDetail}
        </AppText>
      ) : null}
    </View>
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <AppText variant="caption" color="textMuted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
  labelRow: {flexDirection: 'row', gap: spacing.small},
  label: {flex: 1},
});

/** The outlined box of text, date and select fields. */
export const useFieldBoxStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.accent},
  value: {flex: 1},
}));
