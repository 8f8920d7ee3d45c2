// Reports quote the diary's titles and photos in the user's language, so their copies follow both.
import noop from 'lodash/noop';

import {baseApi} from '../api/baseApi';
import {REPORT_COPY_PREFIX} from '../api/reportsApi';
import {selectServerEntries} from '../store/diarySlice';
import {listDocumentNames, writeDocuments} from '../store/documentStorage';
import {CACHE_PREFIX} from '../store/persistedState';
import {type RootState, sessionStarted} from '../store/rootReducer';
import {selectStorageScope, selectUser} from '../store/sessionSlice';
import {appForegrounded} from '../store/syncSlice';
import type {AppListener, StartAppListening} from '../store/types';

const wasProjectDeleted = (
  state: RootState,
  previousState: RootState,
): boolean => {
  const entries = selectServerEntries(state);
  const previousEntries = selectServerEntries(previousState);
  return (
    entries !== previousEntries &&
    Object.keys(previousEntries).some(projectId => !(projectId in entries))
  );
};

const deleteOfflineCopies = async ({
  getState,
  extra: {platform},
}: AppListener): Promise<void> => {
  const scope = selectStorageScope(getState());
  const deletions = (await listDocumentNames(platform.storage, scope))
    .filter(name => name.startsWith(CACHE_PREFIX + REPORT_COPY_PREFIX))
    .map(name => [name, null]);
  await writeDocuments(platform.storage, scope, Object.fromEntries(deletions));
};

export const registerReportCacheListeners = (
  startListening: StartAppListening,
): void => {
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      selectUser(state)?.locale !== selectUser(previousState)?.locale,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.invalidateTags(['Reports']));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      !sessionStarted.match(action) && wasProjectDeleted(state, previousState),
    // `registerPersistence` reports a failing storage.
    effect: (_action, listener) => deleteOfflineCopies(listener).catch(noop),
  });
};
