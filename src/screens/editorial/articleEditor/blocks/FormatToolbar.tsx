import {faBold} from '@fortawesome/free-solid-svg-icons/faBold';
import {faItalic} from '@fortawesome/free-solid-svg-icons/faItalic';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../../../components/AppPressable';
import {Chip} from '../../../../components/Chip';
import {ChipGroup} from '../../../../components/ChipGroup';
import {Icon} from '../../../../components/Icon';
import type {TextSpan} from '../../../../lib/api/generated';
import {
  listFormattedSpans,
  type TextFormat,
  type TextRange,
} from '../../../../lib/domain/richText';
import {createThemedStyles} from '../../../../styles/theme';
import {radii, sizes} from '../../../../styles/tokens';

interface FormatToolbarProps {
  /** The format of the selected text. */
  format: TextFormat;
  onPress: (attribute: keyof TextFormat) => void;
}

interface FormatChipsProps {
  spans: TextSpan[];
  onClear: (range: TextRange) => void;
}

const FORMAT_BUTTONS = [
  {attribute: 'isBold', icon: faBold},
  {attribute: 'isItalic', icon: faItalic},
  {attribute: 'url', icon: faLink},
] as const;

export const FormatToolbar = ({format, onPress}: FormatToolbarProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.toolbar}>
      {FORMAT_BUTTONS.map(({attribute, icon}) => {
        const isActive = Boolean(format[attribute]);
        return (
          <AppPressable
            key={attribute}
            role="checkbox"
            aria-label={t(`editorial.format.${attribute}`)}
            aria-checked={isActive}
            onPress={() => onPress(attribute)}
            style={[styles.button, isActive && styles.activeButton]}>
            <Icon
              icon={icon}
              size={15}
              color={isActive ? 'onPrimary' : 'text'}
            />
          </AppPressable>
        );
      })}
    </View>
  );
};

/** Lists the formatted parts of a text, because the input itself shows plain text. */
export const FormatChips = ({spans, onClear}: FormatChipsProps) => {
  const {t} = useTranslation();
  const formattedSpans = listFormattedSpans(spans);

  if (formattedSpans.length === 0) {
    return null;
  }

  return (
    <ChipGroup>
      {formattedSpans.map(({span, range}) => (
        <Chip
          key={range.start}
          label={span.text.trim()}
          accessibilityLabel={t('editorial.format.clear', {text: span.text})}
          icon={
            FORMAT_BUTTONS.filter(({attribute}) => span[attribute]).at(-1)?.icon
          }
          trailingIcon={faXmark}
          color="textMuted"
          onPress={() => onClear(range)}
        />
      ))}
    </ChipGroup>
  );
};

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    width: sizes.button,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeButton: {backgroundColor: colors.primary},
}));
