import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconTile, TILE_STYLE} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {FeedParams} from '../../navigation/types';
import {spacing} from '../../styles/tokens';
import {buildBrandFilter, buildColorFilter} from './trendFilters';
import {useTrends} from './useTrends';

interface TrendingSearchesProps {
  onSelect: (params: FeedParams) => void;
}

const BRAND_ROW_COUNT = 3;
const COLOR_ROW_COUNT = 2;

/** The top brands and colors, for the focused search bar. Its parent supplies the screen margin. */
export const TrendingSearches = ({onSelect}: TrendingSearchesProps) => {
  const {t} = useTranslation();
  const {data: trends} = useTrends();
  if (!trends?.brands.length) {
    return null;
  }

  const usedColors = trends.colors.filter(color => color.projectCount > 0);
  return (
    <View>
      <SectionHeader title={t('explore.trending.title')} />
      <View style={styles.rows}>
        {trends.brands.slice(0, BRAND_ROW_COUNT).map(({name, projectCount}) => (
          <ListRow
            key={name}
            leading={<IconTile icon={faTag} />}
            title={name}
            subtitle={t('explore.trending.brand')}
            value={t('knitting.projectCount', {count: projectCount})}
            trailing={null}
            onPress={() => onSelect(buildBrandFilter(name))}
          />
        ))}
        {usedColors.slice(0, COLOR_ROW_COUNT).map(({family, projectCount}) => (
          <ListRow
            key={family}
            leading={<YarnSwatch colorFamily={family} style={TILE_STYLE} />}
            title={t(`knitting.colorFamily.${family}`)}
            subtitle={t('explore.trending.color')}
            value={t('knitting.projectCount', {count: projectCount})}
            trailing={null}
            onPress={() => onSelect(buildColorFilter(family))}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Cancels the padding of `ListRow`, so the tiles align with the heading.
  rows: {marginHorizontal: -14, marginTop: spacing.tiny},
});
