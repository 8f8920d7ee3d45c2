import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {api, type CurrentUser} from '../api/generated';

export interface SessionState {
  status: 'restoring' | 'storageError' | 'ready';
  /** Null for a visitor. */
  user: CurrentUser | null;
  token: string | null;
}

export const VISITOR_SCOPE = 'visitor';

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  token: null,
};

const {getProfile, updateProfile} = api.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestoreFailed: state => {
      state.status = 'storageError';
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
      (state, {payload: user}) => {
        if (state.user?.id === user.id) {
          state.user = user;
        }
      },
    );
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUser: state => state.user,
    selectToken: state => state.token,
    selectIsSignedIn: state => state.user !== null,
    selectIsEditor: state => state.user?.role === 'editor',
    /** The part of every storage key that separates the data of different users. */
    selectStorageScope: state => state.user?.id ?? VISITOR_SCOPE,
  },
});

export const {sessionRestoreFailed} = sessionSlice.actions;
export const {
  selectIsEditor,
  selectIsSignedIn,
  selectSessionStatus,
  selectStorageScope,
  selectToken,
  selectUser,
} = sessionSlice.selectors;
