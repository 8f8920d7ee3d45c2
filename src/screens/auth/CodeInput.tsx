import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {extractDigits} from '../../lib/domain/textInput';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export const CODE_LENGTH = 6;

/** One transparent text input over six cells, so that paste and autofill deliver the whole code. */
export const CodeInput = ({code, isInvalid, onChange}: CodeInputProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {range(CODE_LENGTH).map(index => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              index === code.length && styles.activeCell,
            ]}>
            <AppText variant="headline" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        cursorColor="transparent"
        selectionColor="transparent"
        value={code}
        onChangeText={text =>
          onChange(extractDigits(text).slice(0, CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: spacing.small},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidCell: {borderColor: colors.accent},
  activeCell: {borderWidth: 2, borderColor: colors.primary},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent'},
}));
