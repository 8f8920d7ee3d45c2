import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {diarySlice} from './diarySlice';
import {likesSlice} from './likesSlice';
import {localPhotosSlice} from './localPhotosSlice';
import {queueSlice} from './queueSlice';
import {sessionSlice} from './sessionSlice';
import {storedValuesSlice} from './storedValuesSlice';
import {syncSlice} from './syncSlice';
import {toastSlice} from './toastSlice';

const combinedReducer = combineSlices(
  baseApi,
  diarySlice,
  likesSlice,
  localPhotosSlice,
  queueSlice,
  sessionSlice,
  storedValuesSlice,
  syncSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** A user, or a visitor, becomes current. The payload is their stored state; other slices reset. */
export const sessionStarted =
  createAction<
    Pick<
      RootState,
      'diary' | 'localPhotos' | 'queue' | 'session' | 'storedValues'
    >
  >('sessionStarted');

export const rootReducer = (
  state: RootState | undefined,
  action: UnknownAction,
): RootState => {
  if (!state || !sessionStarted.match(action)) {
    return combinedReducer(state, action);
  }
  const sync = {...syncSlice.getInitialState(), isOnline: state.sync.isOnline};
  // RTK Query's middleware holds state of its own, so `resetApiState` resets that slice.
  return combinedReducer({...action.payload, api: state.api, sync}, action);
};
