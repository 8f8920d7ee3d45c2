import type {UnknownAction} from '@reduxjs/toolkit';

import {hasPersistedStateChanged} from '../store/persistedState';
import {rootReducer} from '../store/rootReducer';
import {selectStorageScope} from '../store/sessionSlice';
import {toastShown} from '../store/toastSlice';
import type {AppThunk, StartAppListening} from '../store/types';

/** Stores the result of `action`, then dispatches it. If storage fails, it rejects and the state is unchanged. */
export const commitAction =
  (action: UnknownAction): AppThunk =>
  (dispatch, getState, {persistor}) => {
    const expectedScope = selectStorageScope(getState());

    return persistor.runExclusively(async () => {
      if (selectStorageScope(getState()) !== expectedScope) {
        throw new Error(`the user changed before ${action.type} was stored`);
      }
      await persistor.writeState(rootReducer(getState(), action));
      dispatch(action);
    });
  };

export const registerPersistence = (
  startListening: StartAppListening,
): void => {
  startListening({
    predicate: (_action, state, previousState) =>
      hasPersistedStateChanged(previousState, state),
    effect: async (_action, {dispatch, getState, extra: {i18n, persistor}}) => {
      try {
        await persistor.runExclusively(() => persistor.writeState(getState()));
      } catch {
        dispatch(toastShown(i18n.t('common.storageWriteFailed')));
      }
    },
  });
};
