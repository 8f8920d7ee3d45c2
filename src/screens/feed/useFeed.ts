import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import {useEffect, useMemo, useState} from 'react';

import {loadNextPage, type Paging} from '../../components/PagingFooter';
import {useFeedPagesInfiniteQuery} from '../../lib/api/feedApi';
import type {FeedPage} from '../../lib/api/generated';
import {useAppSelector} from '../../lib/hooks/store';
import {useOfflineData} from '../../lib/hooks/useOfflineData';
import {selectIsSignedIn} from '../../lib/store/sessionSlice';
import type {FeedParams} from '../../navigation/types';

export interface Feed {
  /** Undefined while the first page loads, and if it fails without an offline copy. */
  pages: FeedPage[] | undefined;
  hasFailed: boolean;
  /** When `pages` were loaded, if they are shown in place of a failed request. */
  savedAt: string | undefined;
  paging: Paging;
  /** Reloads from the first page. */
  refresh: () => PromiseLike<unknown>;
}

/**
 * Signing in resets every query. This returns the pages that the visitor had until as many have
 * loaded again, so that the list keeps its scroll position.
 */
const usePagesAcrossSignIn = (
  params: FeedParams,
  pages: FeedPage[] | undefined,
  paging: Paging,
): FeedPage[] | undefined => {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [visitorFeed, setVisitorFeed] = useState<{
    params: FeedParams;
    pages: FeedPage[];
  }>();

  const isReloading =
    isSignedIn &&
    visitorFeed !== undefined &&
    isEqual(visitorFeed.params, params) &&
    !paging.isError &&
    (!pages || (paging.hasNextPage && pages.length < visitorFeed.pages.length));

  if (!isSignedIn && pages && pages !== visitorFeed?.pages) {
    setVisitorFeed({params, pages});
  }
  if (isSignedIn && visitorFeed && !isReloading) {
    setVisitorFeed(undefined);
  }

  useEffect(() => {
    if (isReloading) {
      loadNextPage(paging);
    }
  }, [isReloading, paging]);

  return isReloading ? visitorFeed.pages : pages;
};

export const useFeed = (params: FeedParams): Feed => {
  const result = useFeedPagesInfiniteQuery(params);
  const loadedPages = result.currentData?.pages;
  const pages = usePagesAcrossSignIn(params, loadedPages, result);
  const {
    data: firstPage,
    savedAt,
    hasFailed,
  } = useOfflineData(isEmpty(params) ? 'feed' : null, loadedPages?.[0], result);
  const shownPages = useMemo(
    () => pages ?? (firstPage && [firstPage]),
    [firstPage, pages],
  );

  return {
    pages: shownPages,
    hasFailed,
    savedAt,
    paging: result,
    refresh: () => result.refetch({refetchCachedPages: false}),
  };
};
