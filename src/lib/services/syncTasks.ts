// The units of work of the sync loop. A task resolves to the action that records its result,
// and rejects if it should be retried.
import {createSelector, type UnknownAction} from '@reduxjs/toolkit';

import {
  createApiError,
  hasErrorEnvelope,
  isNotFoundError,
  toApiError,
} from '../api/errors';
import {api} from '../api/generated';
import type {Project} from '../domain/diary';
import {
  isUploadRejection,
  isWriteRejection,
  MAX_UPLOAD_ATTEMPT_COUNT,
} from '../domain/retryPolicy';
import type {PendingWrite, RecordWrite, UploadWrite} from '../domain/writes';
import {
  projectNotFound,
  projectsFetched,
  selectServerEntries,
  stepsFetched,
} from '../store/diarySlice';
import {
  photoFailed,
  selectPendingWrites,
  uploadAttemptFailed,
  writeConfirmed,
  writeRejected,
} from '../store/queueSlice';
import {selectIsOnline, selectIsRefreshDue} from '../store/syncSlice';
import type {AppListener} from '../store/types';
import {uploadPhoto} from './photos';
import {fetchAllPages, UNCACHED} from './requests';
import {sendWriteRequest} from './writeRequests';

export type SyncTask = (listener: AppListener) => Promise<UnknownAction>;

const checkServerHealth = async ({dispatch}: AppListener): Promise<boolean> =>
  (await dispatch(api.endpoints.getHealth.initiate(undefined, UNCACHED)))
    .isSuccess;

const createWriteTask =
  (write: PendingWrite<RecordWrite>): SyncTask =>
  async listener => {
    try {
      const records = await listener.dispatch(sendWriteRequest(write));
      // A redirect can turn a POST into a GET, which succeeds and saves nothing.
      if (!records.project && write.kind !== 'deleteProject') {
        throw createApiError(null, 'network');
      }
      return writeConfirmed({write, ...records});
    } catch (caughtError) {
      const error = toApiError(caughtError);
      const isDeletion =
        write.kind === 'deleteProject' || write.kind === 'deleteStep';
      if (isDeletion && isNotFoundError(error)) {
        return writeConfirmed({write});
      }
      // A proxy that refuses the health check too says nothing about this write.
      if (
        isWriteRejection(error) &&
        (hasErrorEnvelope(error) || (await checkServerHealth(listener)))
      ) {
        return writeRejected({write, errorCode: error.code});
      }
      throw error;
    }
  };

const createUploadTask =
  (write: PendingWrite<UploadWrite>): SyncTask =>
  async listener => {
    try {
      await listener.dispatch(uploadPhoto(write.photoId, listener.signal));
      return writeConfirmed({write});
    } catch (caughtError) {
      const error = toApiError(caughtError);
      // An attempt counts only if the server answers, so a photo never fails for being offline.
      if (error.status === 401 || !(await checkServerHealth(listener))) {
        throw error;
      }
      const isLastAttempt = write.failureCount + 1 >= MAX_UPLOAD_ATTEMPT_COUNT;
      if (isLastAttempt || isUploadRejection(error)) {
        return photoFailed(write);
      }
      listener.dispatch(uploadAttemptFailed(write.id));
      throw error;
    }
  };

const fetchProjects: SyncTask = async ({dispatch}) =>
  projectsFetched(
    await fetchAllPages(cursor =>
      dispatch(
        api.endpoints.listOwnProjects.initiate({mine: '1', cursor}, UNCACHED),
      ).unwrap(),
    ),
  );

const createStepsFetchTask =
  (project: Project): SyncTask =>
  async ({dispatch}) => {
    try {
      const steps = await fetchAllPages(cursor =>
        dispatch(
          api.endpoints.listSteps.initiate(
            {projectId: project.id, cursor},
            UNCACHED,
          ),
        ).unwrap(),
      );
      return stepsFetched({project, steps});
    } catch (error) {
      if (isNotFoundError(error)) {
        return projectNotFound(project.id);
      }
      throw error;
    }
  };

/** Writes come first. A fetch runs only on an empty queue, so its result never includes a pending write. */
export const selectNextSyncTask = createSelector(
  [
    selectIsOnline,
    selectPendingWrites,
    selectIsRefreshDue,
    selectServerEntries,
  ],
  (isOnline, [write], isRefreshDue, entries): SyncTask | null => {
    if (!isOnline) {
      return null;
    }
    if (write) {
      return write.kind === 'uploadPhoto'
        ? createUploadTask(write)
        : createWriteTask(write);
    }
    if (isRefreshDue) {
      return fetchProjects;
    }
    const staleEntry = Object.values(entries).find(
      entry => entry.stepsRevision !== entry.project.revision,
    );
    return staleEntry ? createStepsFetchTask(staleEntry.project) : null;
  },
);
