import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import ArticlesIllustration from '../../../assets/illustrations/empty_articles.svg';
import SearchIllustration from '../../../assets/illustrations/empty_search.svg';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {OfflineCopyBanner} from '../../components/OfflineCopyBanner';
import {PagedList} from '../../components/PagedList';
import type {ArticleFilters} from '../../lib/api/articlesApi';
import type {ArticleSummary} from '../../lib/api/generated';
import {sizes, spacing} from '../../styles/tokens';
import {ArticleListSkeleton} from './ArticleSkeletons';
import {ArticleRow, LeadStory} from './ArticleTeasers';
import {useArticleList} from './useArticleList';

interface ArticleListProps {
  filters: ArticleFilters;
  onClearFilters: () => void;
}

interface EmptyArticleListProps extends ArticleListProps {
  isLoading: boolean;
  onRefresh: () => void;
}

const EmptyArticleList = ({
  filters,
  isLoading,
  onClearFilters,
  onRefresh,
}: EmptyArticleListProps) => {
  const {t} = useTranslation();

  return filters.kind || filters.q ? (
    <EmptyState
      illustration={SearchIllustration}
      title={t('articles.noMatch.title')}
      message={t(
        filters.q ? 'articles.noMatch.search' : 'articles.noMatch.kind',
      )}>
      <Button
        label={t('articles.showAll')}
        variant="secondary"
        onPress={onClearFilters}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={ArticlesIllustration}
      title={t('articles.empty.title')}
      message={t('articles.empty.message')}>
      <Button
        label={t('articles.empty.action')}
        variant="secondary"
        isLoading={isLoading}
        onPress={onRefresh}
      />
    </EmptyState>
  );
};

export const ArticleList = ({filters, onClearFilters}: ArticleListProps) => {
  const {query, articles, savedAt, hasFailed} = useArticleList(filters);
  const listRef = useRef<FlashListRef<ArticleSummary>>(null);
  useScrollToTop(listRef);

  // Search results are all rows, so that several fit above the keyboard.
  const hasLeadStory = filters.q === '';
  const isLeadStory = (index: number) => hasLeadStory && index === 0;

  if (!articles) {
    return hasFailed ? (
      <LoadError onRetry={query.refetch} />
    ) : (
      <ArticleListSkeleton hasLeadStory={hasLeadStory} />
    );
  }

  return (
    <>
      {savedAt && (
        <View style={styles.banner}>
          <OfflineCopyBanner savedAt={savedAt} onRetry={query.refetch} />
        </View>
      )}
      {articles.length === 0 ? (
        <EmptyArticleList
          filters={filters}
          isLoading={query.isFetching}
          onClearFilters={onClearFilters}
          onRefresh={query.refetch}
        />
      ) : (
        <PagedList
          // New filters start at the top of the list.
          key={`${filters.kind}/${filters.q}`}
          ref={listRef}
          paging={query}
          data={articles}
          keyExtractor={article => article.id}
          getItemType={(_article, index) =>
            isLeadStory(index) ? 'lead' : 'row'
          }
          renderItem={({item, index}) =>
            isLeadStory(index) ? (
              <LeadStory article={item} />
            ) : (
              <ArticleRow article={item} />
            )
          }
          ItemSeparatorComponent={Divider}
          onRefresh={query.refetch}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.small},
});
