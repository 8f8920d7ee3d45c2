import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import ArticlesIllustration from '../../../assets/illustrations/empty_articles.svg';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {useGetLatestArticleQuery} from '../../lib/api/articlesApi';
import {isNotFoundError} from '../../lib/api/errors';
import type {RootState} from '../../lib/store/rootReducer';
import type {RootScreenProps} from '../../navigation/types';
import {ArticleEditor} from './articleEditor/ArticleEditor';
import {selectStoredEdit} from './articleEdits';
import {CardListSkeleton} from './CardListSkeleton';

/** Continues the stored edit of an article if there is one, and otherwise fetches the article. */
export const ArticleEditorScreen = ({
  route,
}: RootScreenProps<'ArticleEditor'>) => {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  // A press on a second row during the transition changes the params of this same screen.
  const [articleId] = useState(route.params.articleId);
  const [restoredEdit] = useState(() =>
    articleId ? selectStoredEdit(store.getState(), articleId) : undefined,
  );
  const isFetchNeeded = articleId !== undefined && !restoredEdit;
  const {
    currentData: article,
    error,
    isFetching,
    refetch,
  } = useGetLatestArticleQuery(isFetchNeeded ? articleId : skipToken);

  if (article || !isFetchNeeded) {
    return <ArticleEditor article={article} restoredEdit={restoredEdit} />;
  }

  const failure = isNotFoundError(error) ? (
    <EmptyState
      illustration={ArticlesIllustration}
      title={t('editorial.deletedElsewhere.title')}
      message={t('editorial.deletedElsewhere.beforeOpening')}
    />
  ) : (
    <LoadError onRetry={refetch} />
  );

  return (
    <Screen>
      <NavigationHeader title={t('editorial.editArticle')} />
      {isFetching ? <CardListSkeleton cardHeight={148} /> : failure}
    </Screen>
  );
};
