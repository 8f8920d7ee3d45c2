import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import type {ResultCount} from '../../../lib/api/generated';
import {spacing} from '../../../styles/tokens';
import {formatResultCount} from './resultCount';
import type {FeedSearch} from './useFeedSearch';

interface ActiveFiltersProps {
  search: FeedSearch;
  count: ResultCount | null;
}

/** A removable chip for each filter, and the number of results. */
export const ActiveFilters = ({search, count}: ActiveFiltersProps) => {
  const {t} = useTranslation();
  const {brand, color, weight, status, activeWithinDays} = search.params;

  const labelByParam = {
    brand,
    color: color && t(`knitting.colorFamily.${color}`),
    weight: weight && t(`knitting.weight.${weight}`),
    status: status && t(`knitting.status.${status}`),
    activeWithinDays:
      activeWithinDays &&
      t('feed.filters.activeWithinDays', {count: activeWithinDays}),
  };

  return (
    <ChipGroup>
      {Object.entries(labelByParam).map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            label={label}
            accessibilityLabel={t('common.removeItem', {label})}
            isSelected
            trailingIcon={faXmark}
            onPress={() => search.changeParams({[name]: undefined})}
          />
        ) : null,
      )}
      {count && count.value > 0 && (
        <AppText
          aria-live="polite"
          variant="caption"
          color="textMuted"
          style={[
            styles.count,
            search.filterCount > 0 && styles.trailingCount,
          ]}>
          {formatResultCount(t, count)}
        </AppText>
      )}
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  count: {alignSelf: 'center', paddingVertical: spacing.tiny},
  trailingCount: {marginLeft: 'auto'},
});
