import {useMemo} from 'react';

import {
  type ArticleFilters,
  useListArticlePagesInfiniteQuery,
} from '../../lib/api/articlesApi';
import {isTextMatch} from '../../lib/domain/textSearch';
import {useOfflineData} from '../../lib/hooks/useOfflineData';

export const NO_FILTERS: ArticleFilters = {kind: null, q: ''};

/** Lists published articles. Without the server, it filters the stored copy of the whole list. */
export const useArticleList = ({kind, q}: ArticleFilters) => {
  const query = useListArticlePagesInfiniteQuery(
    {kind, q},
    {refetchOnFocus: true},
  );
  const fetchedArticles = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items),
    [query.currentData],
  );

  const isFiltered = kind !== null || q !== '';
  const {data, savedAt, hasFailed} = useOfflineData(
    isFiltered && fetchedArticles ? null : 'articles',
    fetchedArticles,
    query,
  );
  const articles =
    fetchedArticles ??
    data?.filter(
      article =>
        (kind === null || article.kind === kind) &&
        isTextMatch([article.title], q),
    );

  return {query, articles, savedAt, hasFailed};
};
