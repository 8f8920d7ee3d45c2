import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Yarn} from '../../../lib/domain/diary';
import {joinDetails} from '../../../lib/i18n/formatters';
import type {FeedParams} from '../../../navigation/types';
import {ColorDot, CompactChip} from '../CompactChip';

interface YarnChipsProps {
  yarns: Yarn[];
  onSearch: (params: FeedParams) => void;
  onMorePress: () => void;
}

const MAX_CHIP_COUNT = 2;

/** Each chip searches for its yarn's brand in its color family. */
export const YarnChips = ({yarns, onSearch, onMorePress}: YarnChipsProps) => {
  const {t} = useTranslation();
  const remainingCount = yarns.length - MAX_CHIP_COUNT;

  return (
    <View style={styles.chips}>
      {yarns.slice(0, MAX_CHIP_COUNT).map((yarn, index) => (
        <CompactChip
          key={index}
          leading={
            <ColorDot colorFamily={yarn.colorFamily} colorHex={yarn.colorHex} />
          }
          onPress={() =>
            onSearch({brand: yarn.brand, color: yarn.colorFamily})
          }>
          {joinDetails([
            yarn.brand,
            yarn.colorName ?? t(`knitting.colorFamily.${yarn.colorFamily}`),
          ])}
        </CompactChip>
      ))}
      {remainingCount > 0 && (
        <CompactChip
          accessibilityLabel={t('feed.card.allYarns')}
          onPress={onMorePress}>
          {t('feed.card.moreYarns', {count: remainingCount})}
        </CompactChip>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', gap: 6},
});
