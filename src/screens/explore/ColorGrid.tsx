import clamp from 'lodash/clamp';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {ColorFamily, ColorTrend} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {MovementMark} from './MovementMark';
import {describeColor, formatShare} from './trendDescriptions';

interface ColorGridProps {
  colors: ColorTrend[];
  onSelect: (family: ColorFamily) => void;
}

const COLUMN_GAP = 10;
// The window width per column at which a name and its share fit on one line.
const MIN_WIDTH_PER_COLUMN = 90;

export const ColorGrid = ({colors, onSelect}: ColorGridProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MIN_WIDTH_PER_COLUMN * fontScale)),
    2,
    4,
  );
  const tileWidth = useColumnWidth(columnCount, COLUMN_GAP);

  return (
    <View style={styles.grid}>
      {colors.map(color => (
        <AppPressable
          key={color.family}
          aria-label={describeColor(t, color)}
          disabled={color.projectCount === 0}
          onPress={() => onSelect(color.family)}
          style={{width: tileWidth}}>
          <YarnSwatch
            colorFamily={color.family}
            stitchWidth={12}
            style={styles.swatch}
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
        </AppPressable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: spacing.medium,
  },
  swatch: {height: 72, borderRadius: radii.card},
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
