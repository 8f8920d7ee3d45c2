import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/Sheet';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing, typography} from '../../../styles/tokens';
import {
  SCALE_BY_TEXT_SIZE,
  type TextSize,
  useTextSize,
} from '../body/useTextSize';

interface TextSizeSheetProps {
  controller: SheetController;
}

const TEXT_SIZES = Object.keys(SCALE_BY_TEXT_SIZE) as TextSize[];

export const TextSizeSheet = ({controller}: TextSizeSheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {textSize, setTextSize} = useTextSize();

  return (
    <Sheet controller={controller} title={t('articles.textSize.title')}>
      <View role="radiogroup" style={styles.options}>
        {TEXT_SIZES.map(size => (
          <AppPressable
            key={size}
            role="radio"
            aria-label={t(`articles.textSize.${size}`)}
            aria-checked={size === textSize}
            onPress={() => setTextSize(size)}
            style={[styles.option, size === textSize && styles.selectedOption]}>
            <AppText
              variant="screenTitle"
              allowFontScaling={false}
              style={{
                fontSize:
                  typography.sectionTitle.fontSize * SCALE_BY_TEXT_SIZE[size],
              }}>
              {t('articles.textSize.sample')}
            </AppText>
            <AppText
              variant="badge"
              color={size === textSize ? 'primary' : 'textMuted'}
              align="center">
              {t(`articles.textSize.${size}`)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = createThemedStyles(colors => ({
  options: {flexDirection: 'row', gap: spacing.small},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.medium,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
