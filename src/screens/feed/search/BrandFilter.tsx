import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Field} from '../../../components/Field';
import {SearchField} from '../../../components/SearchField';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {useListSuggestionsQuery} from '../../../lib/api/feedApi';
import {limits} from '../../../lib/api/generatedLimits';
import {useDebouncedValue} from '../../../lib/hooks/useDebouncedValue';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {sizes, spacing} from '../../../styles/tokens';
import {FilterChips} from './FilterChips';

interface BrandFilterProps {
  value: string | undefined;
  onChange: (brand: string | undefined) => void;
}

/** Offers the most used brands, or those that contain the typed text. */
export const BrandFilter = ({value, onChange}: BrandFilterProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());
  const {data, error, isLoading} = useListSuggestionsQuery({
    kind: 'brand',
    q: queryText,
  });
  const brands = data?.items.map(suggestion => suggestion.label) ?? [];

  return (
    <Field
      label={t('feed.filters.brand')}
      error={error && getErrorMessage(error)}
      hint={
        data && brands.length === 0 ? t('feed.filters.noBrands') : undefined
      }>
      <View style={styles.row}>
        <SearchField
          label={t('feed.filters.findBrand')}
          placeholder={t('feed.filters.findBrand')}
          maxLength={limits.SuggestionQuery.q.maxLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FilterChips
        options={value && !brands.includes(value) ? [value, ...brands] : brands}
        value={value}
        getLabel={brand => brand}
        onChange={onChange}
      />
      {isLoading && (
        <Skeleton style={styles.row}>
          <SkeletonBlock width={96} height={sizes.chip} />
          <SkeletonBlock width={124} height={sizes.chip} />
        </Skeleton>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.small, paddingTop: spacing.tiny},
});
