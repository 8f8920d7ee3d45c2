// Runs the sync tasks of the signed-in user, one request at a time.
import {isAnyOf} from '@reduxjs/toolkit';

import {toApiError} from '../api/errors';
import {api} from '../api/generated';
import {getBackoffMs} from '../domain/retryPolicy';
import {
  selectPendingWrites,
  writeConfirmed,
  writeRejected,
  writesEnqueued,
} from '../store/queueSlice';
import {sessionStarted} from '../store/rootReducer';
import {
  appForegrounded,
  connectivityChanged,
  refreshRequested,
  syncRequestSettled,
} from '../store/syncSlice';
import {toastShown} from '../store/toastSlice';
import type {AppListener, StartAppListening} from '../store/types';
import {selectNextSyncTask, type SyncTask} from './syncTasks';

const isRetryTrigger = isAnyOf(
  appForegrounded,
  connectivityChanged,
  refreshRequested,
  writesEnqueued,
);

const waitForTask = async (listener: AppListener): Promise<SyncTask> => {
  const task = selectNextSyncTask(listener.getState());
  if (task) {
    return task;
  }
  await listener.condition(
    (_action, state) => selectNextSyncTask(state) !== null,
  );
  return waitForTask(listener);
};

const waitBeforeRetry = (
  listener: AppListener,
  error: unknown,
  failureCount: number,
): Promise<unknown> => {
  const {retryAfterMs} = toApiError(error);
  return retryAfterMs
    ? listener.condition(refreshRequested.match, retryAfterMs)
    : listener.condition(isRetryTrigger, getBackoffMs(failureCount));
};

/** Ends when `listener` is cancelled: `pause` and `condition` then throw. */
const runSyncLoop = async (listener: AppListener): Promise<void> => {
  const {dispatch, getState, pause} = listener;
  const {persistor} = listener.extra;
  let failureCount = 0;

  while (!listener.signal.aborted) {
    const task = await pause(waitForTask(listener));
    try {
      // After a crash only the last request is then repeated, and a single repeat is idempotent.
      await pause(
        persistor.runExclusively(() => persistor.writeState(getState())),
      );
      dispatch(await pause(task(listener)));
      dispatch(syncRequestSettled({hasFailed: false}));
      failureCount = 0;
    } catch (error) {
      listener.throwIfCancelled();
      dispatch(syncRequestSettled({hasFailed: true}));
      failureCount += 1;
      await waitBeforeRetry(listener, error, failureCount);
    }
  }
};

export const registerSyncLoop = (startListening: StartAppListening): void => {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({payload}, listener) => {
      listener.cancelActiveListeners();
      if (payload.session.user) {
        await runSyncLoop(listener);
      }
    },
  });

  startListening({
    matcher: isAnyOf(writeConfirmed, writeRejected),
    effect: (_action, {dispatch, getState}) => {
      if (selectPendingWrites(getState()).length === 0) {
        dispatch(api.util.invalidateTags(['Community', 'Reports']));
      }
    },
  });

  startListening({
    actionCreator: writeRejected,
    effect: (_action, {dispatch, extra}) => {
      dispatch(toastShown(extra.i18n.t('works.rejected.notice')));
    },
  });
};
