import {useState} from 'react';

interface RefreshState {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns `<AppRefreshControl>` props that spin only for a pull, not for a background refetch. */
export const useRefresh = (
  refetch: () => PromiseLike<unknown>,
): RefreshState => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  };

  return {refreshing: isRefreshing, onRefresh: handleRefresh};
};
