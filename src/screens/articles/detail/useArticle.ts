import {useEffect} from 'react';

import {
  ARTICLE_LIST_TAG,
  articlesApi,
  useGetArticleQuery,
} from '../../../lib/api/articlesApi';
import {isNotFoundError} from '../../../lib/api/errors';
import {useAppDispatch} from '../../../lib/hooks/store';
import {useOfflineCopy} from '../../../lib/hooks/useOfflineCopy';

/** Loads an article from the server, or else from the copy that was stored when it was last read. */
export const useArticle = (articleId: string) => {
  const dispatch = useAppDispatch();
  const {currentData, error, isFetching, refetch} = useGetArticleQuery(
    {articleId: encodeURIComponent(articleId)},
    {refetchOnMountOrArgChange: true},
  );
  const {copy, isReading} = useOfflineCopy(
    `article/${articleId}`,
    currentData,
    error,
  );
  const article = currentData ?? copy?.data;
  // The server returns a draft to an editor, who sees here what a reader sees.
  const isUnavailable = isNotFoundError(error) || article?.published === false;

  useEffect(() => {
    if (isUnavailable) {
      dispatch(articlesApi.util.invalidateTags([ARTICLE_LIST_TAG]));
    }
  }, [dispatch, isUnavailable]);

  return {
    article,
    isUnavailable,
    isLoading: isFetching || isReading,
    copySavedAt: copy?.savedAt,
    refetch,
  };
};
