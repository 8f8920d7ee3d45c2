import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {exploreApi} from '../../lib/api/exploreApi';
import type {ExploreResponse} from '../../lib/api/generated';
import {type OfflineData, useOfflineData} from '../../lib/hooks/useOfflineData';

interface TrendsResult extends OfflineData<ExploreResponse> {
  refetch: () => PromiseLike<unknown>;
}

/** Loads the trends each time the screen gains focus, so that their counts match the Feed. */
export const useTrends = (): TrendsResult => {
  const query = exploreApi.useGetTrendsQuery();
  const trends = useOfflineData('explore', query.currentData, query);

  const loadTrends = exploreApi.usePrefetch('getTrends', {force: true});
  useFocusEffect(
    useCallback(() => {
      loadTrends();
    }, [loadTrends]),
  );

  return {...trends, refetch: query.refetch};
};
