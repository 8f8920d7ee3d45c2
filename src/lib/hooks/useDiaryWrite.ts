import {useTranslation} from 'react-i18next';

import type {AppThunk} from '../store/types';
import {useAppDispatch} from './store';
import {useToast} from './useToast';

/** Returns a function that runs a `diaryWrites` thunk and resolves to whether it was stored. A failure shows a notice. */
export const useDiaryWrite = (): ((write: AppThunk) => Promise<boolean>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async write => {
    try {
      await dispatch(write);
      return true;
    } catch {
      showToast(t('common.storageWriteFailed'));
      return false;
    }
  };
};
