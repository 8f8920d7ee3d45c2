import {useEffect} from 'react';

import {
  ARTICLE_LIST_TAG,
  articlesApi,
  useGetArticleQuery,
} from '../../../lib/api/articlesApi';
import {isNotFoundError} from '../../../lib/api/errors';
import {useAppDispatch} from '../../../lib/hooks/store';
import {useOfflineData} from '../../../lib/hooks/useOfflineData';

/** Loads an article from the server, or else from the copy that was stored when it was last read. */
export const useArticle = (articleId: string) => {
  const dispatch = useAppDispatch();
  const query = useGetArticleQuery(
    {articleId: encodeURIComponent(articleId)},
    {refetchOnMountOrArgChange: true},
  );
  const {
    data: article,
    savedAt,
    hasFailed,
  } = useOfflineData(`article/${articleId}`, query.currentData, query);
  // The server returns a draft to an editor, who sees here what a reader sees.
  const isUnavailable =
    isNotFoundError(query.error) || article?.published === false;

  useEffect(() => {
    if (isUnavailable) {
      dispatch(articlesApi.util.invalidateTags([ARTICLE_LIST_TAG]));
    }
  }, [dispatch, isUnavailable]);

  return {article, isUnavailable, savedAt, hasFailed, refetch: query.refetch};
};
