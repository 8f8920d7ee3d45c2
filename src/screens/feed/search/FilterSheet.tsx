import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {ColorFamilyPicker} from '../../../components/ColorFamilyPicker';
import {Field} from '../../../components/Field';
import {Sheet} from '../../../components/Sheet';
import type {ResultCount} from '../../../lib/api/generated';
import {PROJECT_STATUSES, YARN_WEIGHTS} from '../../../lib/domain/diary';
import type {SheetController} from '../../../lib/hooks/useSheet';
import {spacing} from '../../../styles/tokens';
import {BrandFilter} from './BrandFilter';
import {FilterChips} from './FilterChips';
import {formatResultCount} from './resultCount';
import type {FeedSearch} from './useFeedSearch';

interface FilterSheetProps {
  controller: SheetController;
  search: FeedSearch;
  count: ResultCount | null;
}

/** Each choice applies at once, so the closing button can show the number of results. */
export const FilterSheet = ({controller, search, count}: FilterSheetProps) => {
  const {t} = useTranslation();
  const {params, changeParams} = search;

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t('feed.filters.reset')}
        variant="secondary"
        isDisabled={search.filterCount === 0}
        onPress={() => search.submit({q: params.q})}
      />
      <Button
        label={
          count
            ? t('feed.filters.show', {records: formatResultCount(t, count)})
            : t('common.done')
        }
        onPress={controller.close}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <Sheet
      controller={controller}
      title={t('feed.filters.title')}
      footer={buttons}>
      <BrandFilter
        value={params.brand}
        onChange={brand => changeParams({brand})}
      />
      <Field
        label={t('feed.filters.color')}
        labelDetail={params.color && t(`knitting.colorFamily.${params.color}`)}>
        <ColorFamilyPicker
          value={params.color}
          onChange={color =>
            changeParams({color: color === params.color ? undefined : color})
          }
        />
      </Field>
      <Field label={t('feed.filters.weight')}>
        <FilterChips
          options={YARN_WEIGHTS}
          value={params.weight}
          getLabel={weight => t(`knitting.weight.${weight}`)}
          onChange={weight => changeParams({weight})}
        />
      </Field>
      <Field label={t('feed.filters.status')}>
        <FilterChips
          options={PROJECT_STATUSES}
          value={params.status}
          getLabel={status => t(`knitting.status.${status}`)}
          onChange={status => changeParams({status})}
        />
      </Field>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10, paddingTop: spacing.small},
  showButton: {flex: 1},
});
