import uniqBy from 'lodash/uniqBy';
import {useCallback} from 'react';

import {useStoredValue} from '../../../lib/hooks/useStoredValue';

interface RecentSearches {
  /** The latest first. */
  recentSearches: string[];
  addRecentSearch: (queryText: string) => void;
  clearRecentSearches: () => void;
}

const MAX_RECENT_SEARCH_COUNT = 8;

export const useRecentSearches = (): RecentSearches => {
  const [storedSearches, setStoredSearches] =
    useStoredValue<string[]>('recentSearches');

  const addRecentSearch = useCallback(
    (queryText: string) => {
      const searches = uniqBy([queryText, ...(storedSearches ?? [])], text =>
        text.toLowerCase(),
      );
      setStoredSearches(searches.slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    [setStoredSearches, storedSearches],
  );

  return {
    recentSearches: storedSearches ?? [],
    addRecentSearch,
    clearRecentSearches: () => setStoredSearches(null),
  };
};
