import {useState} from 'react';

import {useAppDispatch, useAppSelector} from '../../lib/hooks/store';
import {
  refreshRequested,
  selectIsRefreshDue,
  selectIsServerUnreachable,
} from '../../lib/store/syncSlice';

/** Returns `<AppRefreshControl>` props that ask the sync loop to fetch the diary. */
export const useDiaryRefresh = () => {
  const dispatch = useAppDispatch();
  const isFetching = useAppSelector(
    state => selectIsRefreshDue(state) && !selectIsServerUnreachable(state),
  );
  const [isPulled, setIsPulled] = useState(false);

  if (isPulled && !isFetching) {
    setIsPulled(false);
  }

  const handleRefresh = () => {
    dispatch(refreshRequested());
    setIsPulled(true);
  };

  return {refreshing: isPulled, onRefresh: handleRefresh};
};
