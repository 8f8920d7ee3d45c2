import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {ColorTrend} from '../../lib/api/generated';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {MovementMark} from './MovementMark';
import {describeColor, formatShare} from './trendDescriptions';

interface ColorTileProps {
  color: ColorTrend;
  width: number;
  onPress: () => void;
}

/** A family without projects is faded and not pressable, because its Feed would be empty. */
export const ColorTile = ({color, width, onPress}: ColorTileProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasProjects = color.projectCount > 0;
  const label = describeColor(t, color);

  const content = (
    <>
      <YarnSwatch
        colorFamily={color.family}
        stitchWidth={12}
        style={[styles.swatch, !hasProjects && styles.fadedSwatch]}
      />
      {(color.isNew || Boolean(color.rankChange)) && (
        <View style={styles.movement}>
          <MovementMark movement={color} />
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="label">
          {t(`knitting.colorFamily.${color.family}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatShare(t, color.share)}
        </AppText>
      </View>
    </>
  );

  return hasProjects ? (
    <AppPressable aria-label={label} onPress={onPress} style={{width}}>
      {content}
    </AppPressable>
  ) : (
    <View accessible role="img" aria-label={label} style={{width}}>
      {content}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  swatch: {height: 72, borderRadius: radii.card},
  fadedSwatch: {opacity: 0.45},
  movement: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.tiny,
    marginTop: spacing.tiny,
  },
}));
