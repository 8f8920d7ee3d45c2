import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipGroup';
import {Screen} from '../../components/Screen';
import {SearchableTabHeader} from '../../components/SearchableTabHeader';
import type {ArticleKind} from '../../lib/api/generated';
import {limits} from '../../lib/api/generatedLimits';
import {ARTICLE_KINDS} from '../../lib/domain/articles';
import {useDebouncedValue} from '../../lib/hooks/useDebouncedValue';
import {sizes, spacing} from '../../styles/tokens';
import {ArticleList} from './ArticleList';

/** A pasted title can exceed the limit of a query; its beginning still finds the article. */
const toSearchQuery = (text: string): string =>
  Array.from(text.trim())
    .slice(0, limits.ArticleListQuery.q.maxLength)
    .join('');

export const ArticlesScreen = () => {
  const {t} = useTranslation();
  const [kind, setKind] = useState<ArticleKind | null>(null);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(toSearchQuery(searchText));

  const clearFilters = () => {
    setKind(null);
    setSearchText('');
  };

  return (
    <Screen>
      <SearchableTabHeader
        title={t('common.tabs.Articles')}
        subtitle={t('articles.subtitle')}
        searchLabel={t('articles.search')}
        query={searchText}
        onQueryChange={setSearchText}
      />
      <View style={styles.kindFilter}>
        <ChipScroller>
          {[null, ...ARTICLE_KINDS].map(option => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={t(`articles.filter.${option ?? 'all'}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipScroller>
      </View>
      <ArticleList filters={{kind, q}} onClearFilters={clearFilters} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  kindFilter: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.small,
  },
});
