import {api} from '../../lib/api/generated';
import {useAppDispatch} from '../../lib/hooks/store';
import type {FeedParams} from '../../navigation/types';
import {useOpenTab} from '../../navigation/useOpenTab';

/** Returns a function that opens the Feed with a trend's filter. */
export const useOpenTrend = (): ((params: FeedParams) => void) => {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();

  return params => {
    // A Feed that already has `params` would keep its old cards, which can differ from the count.
    dispatch(api.util.invalidateTags(['Community']));
    openTab({screen: 'Feed', params});
  };
};
