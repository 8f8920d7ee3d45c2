// Every change to the diary. Each thunk resolves once the change is stored on the device,
// and rejects only if that fails; none waits for the network.
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import {v4 as createUuid} from 'uuid';

import type {StepUpdateRequest} from '../api/generated';
import type {Step} from '../domain/diary';
import {
  getStepId,
  listPhotoIds,
  type ProjectFields,
  type RecordWrite,
  type StepFields,
  type Write,
} from '../domain/writes';
import {selectFailedPhotoIds} from '../store/diarySelectors';
import {type WriteBatch, writesEnqueued} from '../store/queueSlice';
import type {AppThunk} from '../store/types';
import {commitAction} from './persistence';

type Resolutions = Omit<WriteBatch, 'writes'>;

/** Queues an upload for each photo of `write` that is not in `attachedPhotoIds`, then `write`. */
const enqueueWrite = (
  write: RecordWrite,
  resolutions?: Resolutions,
  attachedPhotoIds: string[] = [],
): AppThunk => {
  const writes: Write[] = difference(listPhotoIds(write), attachedPhotoIds).map(
    photoId => ({
      kind: 'uploadPhoto',
      photoId,
      projectId: write.projectId,
      stepId: getStepId(write),
    }),
  );
  if (!('fields' in write && isEmpty(write.fields))) {
    writes.push(write);
  }
  return commitAction(writesEnqueued({...resolutions, writes}));
};

export const createProject = (
  projectId: string,
  fields: ProjectFields,
  resolutions?: Resolutions,
): AppThunk =>
  enqueueWrite({kind: 'createProject', projectId, fields}, resolutions);

export const updateProject = (
  projectId: string,
  changes: Partial<ProjectFields>,
  resolutions?: Resolutions,
): AppThunk =>
  enqueueWrite(
    {kind: 'updateProject', projectId, fields: changes},
    resolutions,
  );

export const restartProject = (
  projectId: string,
  resolutions?: Resolutions,
): AppThunk => enqueueWrite({kind: 'restartProject', projectId}, resolutions);

export const deleteProject = (
  projectId: string,
  resolutions?: Resolutions,
): AppThunk => enqueueWrite({kind: 'deleteProject', projectId}, resolutions);

export const createStep = (
  projectId: string,
  fields: StepFields,
  resolutions?: Resolutions,
): AppThunk =>
  enqueueWrite(
    {kind: 'createStep', projectId, stepId: createUuid(), fields},
    resolutions,
  );

export const updateStep =
  (
    step: Step,
    changes: StepUpdateRequest,
    resolutions?: Resolutions,
  ): AppThunk =>
  (dispatch, getState) => {
    // A photo of `step` that failed while its editor was open must be uploaded again.
    const attachedPhotoIds = difference(
      step.photoIds,
      selectFailedPhotoIds(getState(), step.id),
    );
    const {projectId, id: stepId} = step;
    return dispatch(
      enqueueWrite(
        {kind: 'updateStep', projectId, stepId, fields: changes},
        resolutions,
        attachedPhotoIds,
      ),
    );
  };

export const deleteStep = (step: Step): AppThunk =>
  enqueueWrite({
    kind: 'deleteStep',
    projectId: step.projectId,
    stepId: step.id,
  });

export const retryStepPhoto = (step: Step, photoId: string): AppThunk =>
  updateStep(step, {photoIds: [...step.photoIds, photoId]});

export const retryPatternPhoto = (
  projectId: string,
  photoId: string,
): AppThunk => updateProject(projectId, {patternPhotoId: photoId});
