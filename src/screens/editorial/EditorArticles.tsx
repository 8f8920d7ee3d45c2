import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import ArticlesIllustration from '../../../assets/illustrations/empty_articles.svg';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {PagedList} from '../../components/PagedList';
import {useListEditorArticlePagesInfiniteQuery} from '../../lib/api/articlesApi';
import type {ArticleSummary} from '../../lib/api/generated';
import {useAppSelector} from '../../lib/hooks/store';
import {spacing} from '../../styles/tokens';
import {type ArticleEdit, selectStoredEdits} from './articleEdits';
import {CardListSkeleton} from './CardListSkeleton';
import {type EditorArticle, EditorArticleRow} from './EditorArticleRow';

/** Lists each article once: as unsaved if it has a stored edit, else as the server has it. */
const mergeArticles = (
  edits: ArticleEdit[],
  savedArticles: ArticleSummary[],
): EditorArticle[] =>
  uniqBy(
    [
      ...edits.map<EditorArticle>(edit => ({
        ...edit.values,
        id: edit.articleId,
        status: 'unsaved',
      })),
      ...savedArticles.map<EditorArticle>(article => ({
        ...article,
        status: article.published ? 'published' : 'draft',
      })),
    ],
    article => article.id,
  );

const EditorArticleList = () => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const query = useListEditorArticlePagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  // Under the article editor, the list ignores the edit that each keystroke stores.
  const edits = useAppSelector(
    selectStoredEdits,
    (previous, next) => previous === next || !isFocused,
  );
  const pages = query.currentData?.pages;
  const articles = mergeArticles(
    edits,
    pages?.flatMap(page => page.items) ?? [],
  );

  if (articles.length > 0) {
    const failureBanner = (
      <View style={styles.banner}>
        <Banner
          icon={faCircleExclamation}
          message={t('editorial.listFailed')}
          detail={t('common.retry')}
          onPress={query.refetch}
        />
      </View>
    );
    return (
      <PagedList
        paging={query}
        data={articles}
        keyExtractor={article => article.id}
        renderItem={({item, index}) => (
          <EditorArticleRow
            article={item}
            hasHeading={item.status !== articles[index - 1]?.status}
          />
        )}
        ListHeaderComponent={query.isError && !pages ? failureBanner : null}
        onRefresh={query.refetch}
      />
    );
  }

  if (query.isFetching) {
    return <CardListSkeleton cardHeight={90} />;
  }

  return pages ? (
    <EmptyState
      illustration={ArticlesIllustration}
      title={t('editorial.empty.title')}
      message={t('editorial.empty.message')}
    />
  ) : (
    <LoadError onRetry={query.refetch} />
  );
};

export const EditorArticles = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EditorArticleList />
      <BottomBar>
        <Button
          label={t('editorial.newArticle')}
          icon={faPlus}
          onPress={() => navigation.navigate('ArticleEditor', {})}
          style={styles.newButton}
        />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({
  banner: {paddingBottom: spacing.small},
  newButton: {flex: 1},
});
