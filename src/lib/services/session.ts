import {isAnyOf} from '@reduxjs/toolkit';
import noop from 'lodash/noop';

import {buildAuthHeaders, tokenRejected} from '../api/authorization';
import {api, type SessionResponse} from '../api/generated';
import {getDeviceLanguage} from '../i18n/createI18n';
import type {Credentials, Platform} from '../platform/types';
import {
  deleteAllDocuments,
  listDocumentNames,
  writeDocuments,
} from '../store/documentStorage';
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
  };

/** Discards credentials without a stored user: the iOS keychain survives a reinstall, and storage does not. */
const readCredentials = async ({
  keychain,
  storage,
}: Platform): Promise<Credentials | null> => {
  const credentials = await keychain.getCredentials();
  if (
    credentials &&
    !(await listDocumentNames(storage, credentials.userId)).includes('user')
  ) {
    await keychain.clearCredentials();
    return null;
  }
  return credentials;
};

export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, {platform}) => {
    try {
      await dispatch(startSession(await readCredentials(platform)));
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
    await dispatch(restoreSession());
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
    await platform.imageCache.clearImages();
  };

/** Bypasses RTK Query, which sends only the current session's token. */
const revokeToken = (platform: Platform, token: string): Promise<Response> =>
  platform.fetch(
    new Request(`${platform.apiUrl}/auth/session`, {
      method: 'DELETE',
      headers: buildAuthHeaders(token),
    }),
  );

/** Signs out on the device at once, and revokes the token in the background if the server is reachable. */
export const signOut =
  (): AppThunk =>
  async (dispatch, getState, {platform}) => {
    const {user, token} = getState().session;
    // After a storage error only the keychain names the user, and it may be what is unreadable.
    const credentials =
      user && token
        ? {userId: user.id, token}
        : await platform.keychain.getCredentials().catch(() => null);

    await dispatch(deleteLocalAccount(credentials?.userId));
    if (credentials) {
      revokeToken(platform, credentials.token).catch(noop);
    }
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
      await extra.platform.imageCache.clearImages();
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
