import type {Ref} from 'react';
import {useController} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';

import {FieldError} from '../../../../components/Field';
import {createThemedStyles, useColors} from '../../../../styles/theme';
import {sizes, typography} from '../../../../styles/tokens';
import type {ArticleFormControl} from '../articleForm';

interface BlockTextInputProps extends TextInputProps {
  label: string;
  variant?: 'body' | 'heading' | 'question' | 'quote';
  ref?: Ref<TextInput>;
}

interface BlockTextFieldProps extends BlockTextInputProps {
  control: ArticleFormControl;
  name: `bodyJson.${number}.${'text' | 'question'}`;
}

/** An input without a box, which grows with its text and looks like the published text. */
export const BlockTextInput = ({
  label,
  variant = 'body',
  style,
  ...inputProps
}: BlockTextInputProps) => {
  const colors = useColors();
  const styles = useStyles();

  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, styles[variant], style]}
      {...inputProps}
    />
  );
};

export const BlockTextField = ({
  control,
  name,
  ...inputProps
}: BlockTextFieldProps) => {
  const {field, fieldState} = useController({control, name});

  return (
    <>
      <BlockTextInput
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        {...inputProps}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    // On iOS, a multiline input has a top padding that `padding` does not override.
    paddingTop: 0,
    textAlignVertical: 'top',
    color: colors.text,
  },
  body: typography.body,
  heading: typography.sectionTitle,
  question: {
    ...typography.cardTitle,
    marginVertical: -10,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.primary,
  },
  quote: {...typography.sectionTitle, textAlign: 'center'},
}));
