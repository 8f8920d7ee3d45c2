import compact from 'lodash/compact';
import omitBy from 'lodash/omitBy';
import without from 'lodash/without';

import type {
  ProjectUpdateRequest,
  StepCreateRequest,
  StepUpdateRequest,
} from '../api/generated';
import type {Project} from './diary';

export type ProjectFields = Pick<Project, keyof ProjectUpdateRequest>;
export type StepFields = Required<Omit<StepCreateRequest, 'clientId'>>;

/** A photo on the device and its parent: a step, or the project's pattern if `stepId` is null. */
export interface PhotoReference {
  photoId: string;
  projectId: string;
  stepId: string | null;
}

export type UploadWrite = {kind: 'uploadPhoto'} & PhotoReference;

export type RecordWrite = {projectId: string} & (
  | {kind: 'createProject'; fields: ProjectFields}
  | {kind: 'updateProject'; fields: Partial<ProjectFields>}
  | {kind: 'restartProject'}
  | {kind: 'deleteProject'}
  | {kind: 'createStep'; stepId: string; fields: StepFields}
  | {kind: 'updateStep'; stepId: string; fields: StepUpdateRequest}
  | {kind: 'deleteStep'; stepId: string}
);

/** One change to the diary. Each kind is one idempotent request. */
export type Write = RecordWrite | UploadWrite;

export type PendingWrite<Kind extends Write = Write> = Kind & {
  id: string;
  createdAt: string;
  /** Failed attempts while the server was healthy. Counted for uploads only. */
  failureCount: number;
};

/** A write that the server refused, or that depended on one, kept so that its content is not lost. */
export type RejectedWrite = PendingWrite<RecordWrite> & {errorCode: string};

export const getStepId = (write: Write): string | null =>
  'stepId' in write ? write.stepId : null;

export const listPhotoIds = (write: Write): string[] => {
  switch (write.kind) {
    case 'uploadPhoto':
      return [write.photoId];
    case 'createProject':
    case 'updateProject':
      return compact([write.fields.patternPhotoId]);
    case 'createStep':
    case 'updateStep':
      return write.fields.photoIds ?? [];
    default:
      return [];
  }
};

/** Returns `write` without its references to a photo whose upload failed. */
export const removePhotoId = (
  write: PendingWrite,
  photoId: string,
): PendingWrite => {
  if (
    write.kind === 'createProject' &&
    write.fields.patternPhotoId === photoId
  ) {
    return {...write, fields: {...write.fields, patternPhotoId: null}};
  }
  if (write.kind === 'updateProject') {
    // Omitting patternPhotoId or coverPhotoId keeps the project's previous photo.
    return {...write, fields: omitBy(write.fields, value => value === photoId)};
  }
  if (write.kind === 'createStep') {
    return {
      ...write,
      fields: {
        ...write.fields,
        photoIds: without(write.fields.photoIds, photoId),
      },
    };
  }
  if (write.kind === 'updateStep' && write.fields.photoIds) {
    return {
      ...write,
      fields: {
        ...write.fields,
        photoIds: without(write.fields.photoIds, photoId),
      },
    };
  }
  return write;
};

/** Reverses `removePhotoId` for the write that creates the parent of `photoId`. */
export const restorePhotoId = (
  creation: RejectedWrite,
  photoId: string,
): RejectedWrite => {
  if (creation.kind === 'createProject') {
    return {...creation, fields: {...creation.fields, patternPhotoId: photoId}};
  }
  if (creation.kind === 'createStep') {
    const photoIds = [...creation.fields.photoIds, photoId];
    return {...creation, fields: {...creation.fields, photoIds}};
  }
  return creation;
};

/** Whether `write` needs the record that `creation` creates. */
export const isDependentOn = (write: Write, creation: Write): boolean =>
  (creation.kind === 'createProject' &&
    write.projectId === creation.projectId) ||
  (creation.kind === 'createStep' && getStepId(write) === creation.stepId);

/** Whether `write` deletes the parent of `photo`. */
export const isParentDeletion = (
  write: Write,
  photo: PhotoReference,
): boolean =>
  (write.kind === 'deleteProject' && write.projectId === photo.projectId) ||
  (write.kind === 'deleteStep' && write.stepId === photo.stepId);

const isParentWrite = (write: Write, photo: PhotoReference): boolean =>
  write.projectId === photo.projectId && getStepId(write) === photo.stepId;

/** Whether `write` creates the parent of `photo`. */
export const isParentCreation = (
  write: Write,
  photo: PhotoReference,
): boolean =>
  (write.kind === 'createProject' || write.kind === 'createStep') &&
  isParentWrite(write, photo);

/** Whether `write` deletes the parent of `photo`, or sets the parent's photos without it. */
export const isPhotoRemoval = (
  write: Write,
  photo: PhotoReference,
): boolean => {
  const setsParentPhotos =
    isParentWrite(write, photo) &&
    'fields' in write &&
    ('photoIds' in write.fields || 'patternPhotoId' in write.fields);
  return setsParentPhotos
    ? !listPhotoIds(write).includes(photo.photoId)
    : isParentDeletion(write, photo);
};
