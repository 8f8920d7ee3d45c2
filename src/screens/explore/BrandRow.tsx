import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import type {BrandTrend} from '../../lib/api/generated';
import {spacing} from '../../styles/tokens';
import {MovementMark} from './MovementMark';
import {RankNumber} from './RankNumber';
import {Sparkline} from './Sparkline';
import {describeBrand, hasMovement} from './trendDescriptions';

interface BrandRowProps {
  brand: BrandTrend;
  onPress: () => void;
}

// With less room for the name, as at a large text size, the chart wraps under it.
const MIN_NAME_WIDTH = 96;

export const BrandRow = ({brand, onPress}: BrandRowProps) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();

  return (
    <AppPressable
      aria-label={describeBrand(t, brand)}
      onPress={onPress}
      style={styles.row}>
      <RankNumber rank={brand.rank} />
      <View style={styles.columns}>
        <View style={[styles.texts, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {brand.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('knitting.projectCount', {count: brand.projectCount})}
          </AppText>
        </View>
        <View style={styles.chart}>
          <Sparkline history={brand.history} />
          {hasMovement(brand) && (
            <View style={styles.movement}>
              <MovementMark movement={brand} />
            </View>
          )}
        </View>
      </View>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: spacing.small,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  chart: {flexDirection: 'row', alignItems: 'center'},
  movement: {minWidth: 44, alignItems: 'flex-end'},
});
