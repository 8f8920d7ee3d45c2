import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {useWindowDimensions, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {createThemedStyles} from '../../../styles/theme';
import {lightColors, radii, spacing} from '../../../styles/tokens';
import {Character, type CharacterAppearance} from './Character';

interface ReportTeaserProps {
  caption: string;
  title: string;
  message: string;
  actionLabel: string;
  character: CharacterAppearance;
  onPress: () => void;
}

export const TEASER_HEIGHT = 164;
const MAX_PORTRAIT_SIZE = TEASER_HEIGHT - 2 * spacing.large;
const COMPACT_PORTRAIT_SIZE = 96;
const MIN_REGULAR_WIDTH = 370;
// Keeps the objects in an illustration's lower corners inside the circle.
const CHARACTER_SCALE = 0.78;

/** The layout of the report card on Me. */
export const ReportTeaser = ({
  caption,
  title,
  message,
  actionLabel,
  character,
  onPress,
}: ReportTeaserProps) => {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const size =
    width / fontScale < MIN_REGULAR_WIDTH
      ? COMPACT_PORTRAIT_SIZE
      : MAX_PORTRAIT_SIZE;

  return (
    <AppPressable onPress={() => onPress()} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color="primaryContainer">
          {caption}
        </AppText>
        <AppText
          variant="headline"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {message}
        </AppText>
        <View style={styles.action}>
          <AppText
            variant="control"
            color="onPrimary"
            style={styles.actionLabel}>
            {actionLabel}
          </AppText>
          <Icon icon={faArrowRight} size={13} color="onPrimary" />
        </View>
      </View>
      <View style={[styles.portrait, {width: size, height: size}]}>
        <Character appearance={character} size={size * CHARACTER_SCALE} />
      </View>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: TEASER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.large,
    borderRadius: radii.photo,
    backgroundColor: colors.primary,
  },
  texts: {flex: 1, gap: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.small,
  },
  actionLabel: {flexShrink: 1},
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.small,
    borderRadius: radii.pill,
    // The circle is paper-colored in both themes.
    backgroundColor: lightColors.background,
  },
}));
