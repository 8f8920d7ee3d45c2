import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';

import {createThemedStyles, useColors} from '../styles/theme';
import {fonts, radii, sizes, spacing, typography} from '../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** Fills the remaining width of its row. */
export const SearchField = ({label, ...inputProps}: SearchFieldProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon icon={faMagnifyingGlass} size={16} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={faCircleXmark}
          iconSize={17}
          color="textMuted"
          label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.large,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
