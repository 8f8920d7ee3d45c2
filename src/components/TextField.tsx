import {type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';

import {countCharacters} from '../lib/domain/textInput';
import {createThemedStyles, useColors} from '../styles/theme';
import {fonts, sizes, spacing, typography} from '../styles/tokens';
import {Field, type FieldProps, useFieldBoxStyles} from './Field';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'style' | 'maxLength'>,
    Pick<FieldProps, 'label' | 'hint' | 'error' | 'style'> {
  value: string;
  /** Shows a count. Longer text is kept, so pasting loses nothing; validation reports it. */
  characterLimit?: number;
  /** For one long line, such as a caption, which wraps instead of scrolling sideways. */
  isWrapping?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  hint,
  error,
  style,
  characterLimit,
  isWrapping,
  multiline,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  const characterCount = characterLimit
    ? t('common.characterCount', {
        length: countCharacters(inputProps.value),
        limit: characterLimit,
      })
    : undefined;

  return (
    <Field
      label={label}
      labelDetail={characterCount}
      hint={hint}
      error={error}
      style={style}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focusedBox,
          Boolean(error) && boxStyles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          multiline={multiline || isWrapping}
          submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
          // A multiline field grows instead, so that the form scrolls its caret above the keyboard.
          scrollEnabled={!multiline && !isWrapping}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isWrapping && styles.wrappingInput,
            multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles(colors => ({
  // A lineHeight would push single-line text off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  wrappingInput: {paddingVertical: spacing.medium},
  multilineInput: {
    minHeight: 104,
    paddingVertical: spacing.medium,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
