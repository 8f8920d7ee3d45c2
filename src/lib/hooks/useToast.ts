import {useCallback} from 'react';

import {toastShown} from '../store/toastSlice';
import {useAppDispatch} from './store';

/** Returns a function that shows a short notice over the current screen. */
export const useToast = (): ((message: string) => void) => {
  const dispatch = useAppDispatch();
  return useCallback(message => dispatch(toastShown(message)), [dispatch]);
};
