import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import {v4 as createUuid} from 'uuid';

import type {Project, Step} from '../domain/diary';
import {
  isDependentOn,
  isParentCreation,
  isParentDeletion,
  isPhotoRemoval,
  listPhotoIds,
  type PendingWrite,
  type PhotoReference,
  type RejectedWrite,
  removePhotoId,
  restorePhotoId,
  type UploadWrite,
  type Write,
} from '../domain/writes';

export interface QueueState {
  /** In the order in which they are sent. */
  pending: PendingWrite[];
  rejected: RejectedWrite[];
  failedPhotos: PhotoReference[];
}

/** The changes of one save, which are stored in one transaction. */
export interface WriteBatch {
  writes: Write[];
  /** Failed photos to discard, besides those that `writes` upload again. */
  resolvedPhotoIds?: string[];
  /** The rejected write whose content `writes` replace. */
  resolvedWriteId?: string;
  /** Stored values that change together with `writes`. Null deletes a value. */
  storedValues?: Record<string, unknown>;
}

/** The records in the response to `write`. An upload or a deletion may return none. */
export interface WriteConfirmation {
  write: PendingWrite;
  project?: Project;
  step?: Step;
}

const initialState: QueueState = {pending: [], rejected: [], failedPhotos: []};

const toPendingWrite = (write: Write): PendingWrite => ({
  ...write,
  id: createUuid(),
  createdAt: new Date().toISOString(),
  failureCount: 0,
});

/** A record that is never created cannot show its failed photos, so they return to `write`. */
const addRejectedWrite = (state: QueueState, write: RejectedWrite): void => {
  const [ownPhotos, otherPhotos] = partition(state.failedPhotos, photo =>
    isParentCreation(write, photo),
  );
  state.failedPhotos = otherPhotos;
  state.rejected.push(
    ownPhotos.map(({photoId}) => photoId).reduce(restorePhotoId, write),
  );
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: create => ({
    writesEnqueued: create.preparedReducer(
      (batch: WriteBatch) => ({
        payload: {...batch, writes: batch.writes.map(toPendingWrite)},
      }),
      (state, {payload: {writes, resolvedPhotoIds = [], resolvedWriteId}}) => {
        state.pending.push(...writes);
        state.rejected = state.rejected.filter(
          ({id}) => id !== resolvedWriteId,
        );
        const queuedPhotoIds = writes.flatMap(listPhotoIds);
        state.failedPhotos = state.failedPhotos.filter(
          photo =>
            !resolvedPhotoIds.includes(photo.photoId) &&
            !queuedPhotoIds.includes(photo.photoId) &&
            !writes.some(write => isParentDeletion(write, photo)),
        );
      },
    ),

    writeConfirmed: create.reducer(
      (state, {payload}: PayloadAction<WriteConfirmation>) => {
        state.pending = state.pending.filter(({id}) => id !== payload.write.id);
      },
    ),

    writeRejected: create.reducer(
      (
        state,
        {payload}: PayloadAction<{write: PendingWrite; errorCode: string}>,
      ) => {
        const [droppedWrites, remainingWrites] = partition(
          state.pending,
          write =>
            write.id === payload.write.id ||
            isDependentOn(write, payload.write),
        );
        state.pending = remainingWrites;
        for (const write of droppedWrites) {
          // The write that attaches a photo keeps its id, and so its file.
          if (write.kind !== 'uploadPhoto') {
            addRejectedWrite(state, {...write, errorCode: payload.errorCode});
          }
        }
      },
    ),

    rejectedWriteDiscarded: create.reducer(
      (state, {payload: writeId}: PayloadAction<string>) => {
        state.rejected = state.rejected.filter(({id}) => id !== writeId);
      },
    ),

    uploadAttemptFailed: create.reducer(
      (state, {payload: writeId}: PayloadAction<string>) => {
        const write = state.pending.find(({id}) => id === writeId);
        if (write) {
          write.failureCount += 1;
        }
      },
    ),

    photoFailed: create.reducer(
      (state, {payload: upload}: PayloadAction<PendingWrite<UploadWrite>>) => {
        const {photoId, projectId, stepId} = upload;
        if (!state.pending.some(write => isPhotoRemoval(write, upload))) {
          state.failedPhotos.push({photoId, projectId, stepId});
        }
        state.pending = state.pending
          .filter(({id}) => id !== upload.id)
          .map(write => removePhotoId(write, photoId));
      },
    ),

    failedPhotosDiscarded: create.reducer(
      (state, {payload: photoIds}: PayloadAction<string[]>) => {
        state.failedPhotos = state.failedPhotos.filter(
          ({photoId}) => !photoIds.includes(photoId),
        );
      },
    ),
  }),
  selectors: {
    selectPendingWrites: state => state.pending,
    selectRejectedWrites: state => state.rejected,
    selectFailedPhotos: state => state.failedPhotos,
    /** Counts what the user saved: a step with three photos is one change. */
    selectPendingChangeCount: state =>
      state.pending.filter(({kind}) => kind !== 'uploadPhoto').length,
  },
});

/** Lists the photos whose files must stay on the device. */
export const listReferencedPhotoIds = (queue: QueueState): string[] => [
  ...[...queue.pending, ...queue.rejected].flatMap(listPhotoIds),
  ...queue.failedPhotos.map(({photoId}) => photoId),
];

export const {
  failedPhotosDiscarded,
  photoFailed,
  rejectedWriteDiscarded,
  uploadAttemptFailed,
  writeConfirmed,
  writeRejected,
  writesEnqueued,
} = queueSlice.actions;
export const {
  selectFailedPhotos,
  selectPendingChangeCount,
  selectPendingWrites,
  selectRejectedWrites,
} = queueSlice.selectors;
