import {isAnyOf} from '@reduxjs/toolkit';

import {tokenRejected} from '../api/authorization';
import {api, type SessionResponse} from '../api/generated';
import {getDeviceLanguage} from '../i18n/createI18n';
import type {Credentials, Platform} from '../platform/types';
import {deleteAllDocuments, writeDocuments} from '../store/documentStorage';
import {readPersistedState} from '../store/persistedState';
import {sessionStarted} from '../store/rootReducer';
import {
  selectToken,
  selectUser,
  sessionRestoreFailed,
  VISITOR_SCOPE,
} from '../store/sessionSlice';
import {
  appForegrounded,
  connectivityChanged,
  selectIsOnline,
} from '../store/syncSlice';
import {toastShown} from '../store/toastSlice';
import type {AppThunk, StartAppListening} from '../store/types';
import {loadLocalPhotos} from './photos';
import {UNCACHED} from './requests';

/** Replaces the whole state with the stored state of the user with `credentials`, or of a visitor. */
const startSession =
  (credentials: Credentials | null): AppThunk =>
  (dispatch, getState, {persistor, platform}) =>
    persistor.runExclusively(async () => {
      const scope = credentials?.userId ?? VISITOR_SCOPE;
      const {user, ...slices} = await readPersistedState(
        platform.storage,
        scope,
      );
      const localPhotos = user
        ? await loadLocalPhotos(platform.photoFiles, user.id, slices)
        : {};
      const token = credentials?.token ?? null;

      dispatch(api.util.resetApiState());
      dispatch(
        sessionStarted({
          ...slices,
          localPhotos,
          session: {status: 'ready', user, token},
        }),
      );
      persistor.setStoredState(getState());
    });

/** Returns to visitor mode. The user's stored data stays for their next session. */
const endSession =
  (): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    await platform.keychain.clearCredentials();
    await dispatch(startSession(null));
    await platform.imageCache.clearImages();
  };

export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    try {
      // The iOS keychain survives a reinstall, which empties the storage.
      if ((await platform.storage.getAllKeys()).length === 0) {
        await platform.keychain.clearCredentials();
      }
      await dispatch(startSession(await platform.keychain.getCredentials()));
    } catch {
      dispatch(sessionRestoreFailed());
    }
  };

export const storeSession = async (
  platform: Platform,
  {token, user}: SessionResponse,
): Promise<void> => {
  await writeDocuments(platform.storage, user.id, {user});
  await platform.keychain.setCredentials({userId: user.id, token});
};

export const signIn =
  (session: SessionResponse): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    await storeSession(platform, session);
    await dispatch(
      startSession({userId: session.user.id, token: session.token}),
    );
  };

/** Ends the session and deletes everything that the device holds for `userId`. Sends no request. */
export const deleteLocalAccount =
  (userId: string | undefined): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    // Visitor data is disposable, and deleting it also recovers from an unreadable visitor document.
    await deleteAllDocuments(platform.storage, VISITOR_SCOPE);
    await dispatch(endSession());
    if (userId) {
      await deleteAllDocuments(platform.storage, userId);
      await platform.photoFiles.deleteAllFiles(userId);
    }
    await platform.sharing.deleteSharedFiles();
  };

/** Revokes the token if the server is reachable, and signs out on the device in any case. */
export const signOut =
  (): AppThunk =>
  async (dispatch, getState, {platform}) => {
    // The keychain names the user even if their stored state is unreadable.
    const credentials = await platform.keychain.getCredentials();
    if (selectToken(getState()) && selectIsOnline(getState())) {
      await dispatch(api.endpoints.deleteSession.initiate());
    }
    await dispatch(deleteLocalAccount(credentials?.userId));
  };

/** Fetches the profile, whose role can change on the server, and reports a changed time zone. */
const syncProfile =
  (): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    const {data: user} = await dispatch(
      api.endpoints.getProfile.initiate(undefined, UNCACHED),
    );
    const timeZone = platform.device.getTimeZone();
    if (user && user.timeZone !== timeZone) {
      await dispatch(
        api.endpoints.updateProfile.initiate({userUpdateRequest: {timeZone}}),
      );
    }
  };

export const registerSessionListeners = (
  startListening: StartAppListening,
): void => {
  startListening({
    actionCreator: tokenRejected,
    effect: async (
      {payload},
      {dispatch, getState, extra, subscribe, unsubscribe},
    ) => {
      if (payload.token !== selectToken(getState())) {
        return;
      }
      // Concurrent requests fail with the same token; only the first ends the session.
      unsubscribe();
      await dispatch(endSession()).finally(subscribe);
      dispatch(toastShown(extra.i18n.t('auth.sessionEnded')));
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded, connectivityChanged),
    effect: async (_action, {dispatch, getState}) => {
      if (selectUser(getState()) && selectIsOnline(getState())) {
        await dispatch(syncProfile());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(state)?.locale !== selectUser(previousState)?.locale,
    effect: async (_action, {getState, extra: {i18n, platform}}) => {
      await i18n.changeLanguage(
        selectUser(getState())?.locale ?? getDeviceLanguage(platform.device),
      );
    },
  });
};
