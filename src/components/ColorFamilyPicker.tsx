import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ColorFamily} from '../lib/api/generated';
import {COLOR_FAMILIES} from '../lib/domain/colorFamily';
import {createThemedStyles} from '../styles/theme';
import {radii, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {YarnSwatch} from './YarnSwatch';

interface ColorFamilyPickerProps {
  value: ColorFamily | null | undefined;
  onChange: (family: ColorFamily) => void;
}

export const ColorFamilyPicker = ({
  value,
  onChange,
}: ColorFamilyPickerProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {COLOR_FAMILIES.map(family => (
        <AppPressable
          key={family}
          role="radio"
          aria-label={t(`knitting.colorFamily.${family}`)}
          aria-checked={family === value}
          onPress={() => onChange(family)}
          style={styles.option}>
          <View style={[styles.ring, family === value && styles.selectedRing]}>
            <YarnSwatch colorFamily={family} style={styles.swatch} />
          </View>
        </AppPressable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tiny,
    marginHorizontal: -spacing.small,
  },
  option: {width: '16.66%', alignItems: 'center'},
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.primary},
  swatch: {width: 42, height: 42, borderRadius: radii.pill},
}));
