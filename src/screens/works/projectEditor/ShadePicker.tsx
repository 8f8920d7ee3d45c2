import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {YARN_SHADES, type YarnShade} from '../../../lib/domain/yarnShades';
import {createThemedStyles} from '../../../styles/theme';
import {radii, sizes, spacing} from '../../../styles/tokens';

interface ShadePickerProps {
  selectedHex: string | null;
  onSelect: (shade: YarnShade) => void;
}

export const ShadePicker = ({selectedHex, onSelect}: ShadePickerProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {YARN_SHADES.map(shade => {
        const isSelected = shade.hex === selectedHex;
        return (
          <AppPressable
            key={shade.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(shade)}
            style={[styles.shade, isSelected && styles.selectedShade]}>
            <View style={[styles.color, {backgroundColor: shade.hex}]} />
            <AppText
              variant="badge"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              align="center"
              style={styles.name}>
              {t(`shades.${shade.name}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  scroller: {marginHorizontal: -sizes.screenMargin},
  content: {gap: 6, paddingHorizontal: sizes.screenMargin},
  shade: {
    minWidth: 60,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedShade: {borderColor: colors.primary, backgroundColor: colors.primary},
  color: {height: 32},
  name: {paddingHorizontal: 6, paddingVertical: spacing.tiny},
}));
