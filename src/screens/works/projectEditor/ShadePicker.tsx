import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import type {ColorFamily} from '../../../lib/api/generated';
import {YARN_SHADES, type YarnShade} from '../../../lib/domain/yarnShades';
import {createThemedStyles} from '../../../styles/theme';
import {radii, sizes, spacing} from '../../../styles/tokens';

interface ShadePickerProps {
  family: ColorFamily | null;
  selectedHex: string | null;
  onSelect: (shade: YarnShade) => void;
}

/** The preset shades of `family`, or all of them if it has none. */
export const ShadePicker = ({
  family,
  selectedHex,
  onSelect,
}: ShadePickerProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const familyShades = YARN_SHADES.filter(shade => shade.family === family);
  const shades = familyShades.length > 0 ? familyShades : YARN_SHADES;

  return (
    <ScrollView
      // Each family starts at scroll offset 0.
      key={family}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {shades.map(shade => {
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
  content: {flexGrow: 1, gap: 6, paddingHorizontal: sizes.screenMargin},
  shade: {
    flexGrow: 1,
    minWidth: 52,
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
