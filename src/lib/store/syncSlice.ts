import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {projectsFetched} from './diarySlice';
import {writeRejected} from './queueSlice';

interface SyncState {
  /** The connectivity that the operating system reports. */
  isOnline: boolean;
  /** True from a failed sync request until the next successful one. */
  isFailing: boolean;
  isRefreshDue: boolean;
}

const initialState: SyncState = {
  isOnline: true,
  isFailing: false,
  isRefreshDue: true,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged: (
      state,
      {payload: isOnline}: PayloadAction<boolean>,
    ) => {
      state.isOnline = isOnline;
      state.isRefreshDue = true;
    },
    appForegrounded: state => {
      state.isRefreshDue = true;
    },
    refreshRequested: state => {
      state.isFailing = false;
      state.isRefreshDue = true;
    },
    syncRequestSettled: (
      state,
      {payload}: PayloadAction<{hasFailed: boolean}>,
    ) => {
      state.isFailing = payload.hasFailed;
    },
  },
  extraReducers: builder => {
    builder.addCase(projectsFetched, state => {
      state.isRefreshDue = false;
    });
    // A rejection usually means that another device changed the diary.
    builder.addCase(writeRejected, state => {
      state.isRefreshDue = true;
    });
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsServerUnreachable: state => !state.isOnline || state.isFailing,
    selectIsRefreshDue: state => state.isRefreshDue,
  },
});

export const {
  appForegrounded,
  connectivityChanged,
  refreshRequested,
  syncRequestSettled,
} = syncSlice.actions;
export const {selectIsOnline, selectIsRefreshDue, selectIsServerUnreachable} =
  syncSlice.selectors;
