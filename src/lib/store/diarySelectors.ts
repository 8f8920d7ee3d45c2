import {createSelector} from '@reduxjs/toolkit';
import compact from 'lodash/compact';

import {applyWrites} from '../domain/applyWrites';
import type {DiaryEntry, Project} from '../domain/diary';
import {getStepId} from '../domain/writes';
import {selectServerEntries} from './diarySlice';
import {
  selectFailedPhotos,
  selectPendingWrites,
  selectRejectedWrites,
} from './queueSlice';
import type {RootState} from './rootReducer';
import {selectSessionStatus, selectUser} from './sessionSlice';
import {selectHasDrafts} from './storedValuesSlice';

/** The diary as screens show it: the last server state with pending writes applied. */
export const selectDiaryEntries = createSelector(
  [selectServerEntries, selectPendingWrites, selectUser],
  (serverEntries, writes, user) =>
    user ? applyWrites(serverEntries, writes, user) : {},
);

export const selectDiaryEntry = (
  state: RootState,
  projectId: string,
): DiaryEntry | undefined => selectDiaryEntries(state)[projectId];

// ISO timestamps in UTC sort as strings.
const compareByLastStep = (first: Project, second: Project): number =>
  Number(first.lastStepAt < second.lastStepAt) -
  Number(first.lastStepAt > second.lastStepAt);

/** The user's projects, most recently worked on first. */
export const selectOwnProjects = createSelector([selectDiaryEntries], entries =>
  Object.values(entries)
    .map(({project}) => project)
    .sort(compareByLastStep),
);

const selectPendingRecordIds = createSelector(
  [selectPendingWrites],
  writes =>
    new Set(
      writes.flatMap(write => compact([write.projectId, getStepId(write)])),
    ),
);

/** Whether the project or step with `recordId` has a change that the server has not confirmed. */
export const selectIsRecordPending = (
  state: RootState,
  recordId: string,
): boolean => selectPendingRecordIds(state).has(recordId);

export const selectIsVisibilityPending = (
  state: RootState,
  projectId: string,
): boolean =>
  selectPendingWrites(state).some(
    write =>
      write.projectId === projectId &&
      'fields' in write &&
      'visibility' in write.fields,
  );

/** The failed photos of the step with `parentId`, or of the pattern of the project with `parentId`. */
export const selectFailedPhotoIds = createSelector(
  [
    selectFailedPhotos,
    (_state: RootState, parentId: string | undefined) => parentId,
  ],
  (photos, parentId) =>
    photos
      .filter(photo => (photo.stepId ?? photo.projectId) === parentId)
      .map(({photoId}) => photoId),
);

/** The failed photos whose project or step no longer exists. */
export const selectOrphanedPhotoIds = (state: RootState): string[] =>
  selectFailedPhotos(state)
    .filter(({projectId, stepId}) => {
      const entry = selectDiaryEntry(state, projectId);
      return stepId ? !entry?.steps.some(({id}) => id === stepId) : !entry;
    })
    .map(({photoId}) => photoId);

/** Whether signing out could delete something that exists only on this device. */
export const selectHasDeviceOnlyData = (state: RootState): boolean =>
  selectSessionStatus(state) === 'storageError' ||
  selectPendingWrites(state).length > 0 ||
  selectRejectedWrites(state).length > 0 ||
  selectFailedPhotos(state).length > 0 ||
  selectHasDrafts(state);
