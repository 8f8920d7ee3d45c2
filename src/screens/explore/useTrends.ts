import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {exploreApi} from '../../lib/api/exploreApi';
import type {ExploreResponse} from '../../lib/api/generated';
import {useOfflineCopy} from '../../lib/hooks/useOfflineCopy';

interface TrendsResult {
  trends: ExploreResponse | undefined;
  /** When `trends` were loaded. Set only if a later request failed. */
  savedAt: string | undefined;
  /** Without `trends`, tells a failure from loading. */
  hasFailed: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Loads the trends each time the screen gains focus, so that their counts match the Feed. */
export const useTrends = (): TrendsResult => {
  const {currentData, error, isError, fulfilledTimeStamp, refetch} =
    exploreApi.useGetTrendsQuery();
  const {copy, isReading} = useOfflineCopy('explore', currentData, error);

  const loadTrends = exploreApi.usePrefetch('getTrends', {force: true});
  useFocusEffect(
    useCallback(() => {
      loadTrends();
    }, [loadTrends]),
  );

  return {
    trends: currentData ?? copy?.data,
    savedAt:
      error && fulfilledTimeStamp
        ? new Date(fulfilledTimeStamp).toISOString()
        : copy?.savedAt,
    hasFailed: isError && !isReading,
    refetch,
  };
};
