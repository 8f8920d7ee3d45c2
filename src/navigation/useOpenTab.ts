import {
  type NavigatorScreenParams,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useCallback} from 'react';

import type {TabParamList} from './types';

/** Returns a function that closes every screen above the tabs, and shows one tab with new params. */
export const useOpenTab = (): ((
  tab: NavigatorScreenParams<TabParamList>,
) => void) => {
  const navigation = useNavigation();
  return useCallback(
    tab => navigation.dispatch(StackActions.popTo('Tabs', tab)),
    [navigation],
  );
};
