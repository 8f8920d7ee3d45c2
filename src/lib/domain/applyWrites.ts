// Predicts the server's result of each pending write, so screens show a change before it syncs.
import type {StepUpdateRequest, UserSummary} from '../api/generated';
import {toCalendarDate} from './dates';
import {
  type DiaryEntries,
  type DiaryEntry,
  type Project,
  removeStep,
  type Step,
  upsertStep,
} from './diary';
import {
  applyFieldChanges,
  applyNewStep,
  applyRestart,
  applyStepRowsChange,
} from './progress';
import type {PendingWrite} from './writes';

type WriteOfKind<Kind> = Extract<PendingWrite, {kind: Kind}>;

const getWriteDate = (write: PendingWrite) =>
  toCalendarDate(new Date(write.createdAt));

const createEntry = (
  write: WriteOfKind<'createProject'>,
  owner: UserSummary,
): DiaryEntry => {
  const project: Project = {
    ...write.fields,
    id: write.projectId,
    owner,
    ownerId: owner.id,
    newestPhotoId: null,
    restartCount: 0,
    stepCount: 0,
    hidden: false,
    hiddenReasons: [],
    likeCount: 0,
    isLiked: false,
    revision: 0,
    lastStepAt: write.createdAt,
    createdAt: write.createdAt,
    updatedAt: write.createdAt,
  };
  return {
    project: applyFieldChanges(project, write.fields, getWriteDate(write)),
    steps: [],
    stepsRevision: 0,
  };
};

/** Replaces the timeline and updates the project fields that derive from it. */
const replaceSteps = (
  entry: DiaryEntry,
  project: Project,
  steps: Step[],
): DiaryEntry => {
  const previousPhotoIds = entry.steps.flatMap(step => step.photoIds);
  const photoIds = steps.flatMap(step => step.photoIds);
  // A photo that is in neither list belongs to a step that is not cached yet.
  const clearIfRemoved = (photoId: string | null) =>
    photoId && previousPhotoIds.includes(photoId) && !photoIds.includes(photoId)
      ? null
      : photoId;

  return {
    ...entry,
    steps,
    project: {
      ...project,
      stepCount: project.stepCount + steps.length - entry.steps.length,
      coverPhotoId: clearIfRemoved(project.coverPhotoId),
      newestPhotoId: photoIds[0] ?? clearIfRemoved(project.newestPhotoId),
    },
  };
};

const applyStepCreation = (
  entry: DiaryEntry,
  write: WriteOfKind<'createStep'>,
): DiaryEntry => {
  const {date, note, rowsAdded, progressAfter, photoIds} = write.fields;
  const step: Step = {
    id: write.stepId,
    projectId: write.projectId,
    date,
    note,
    rowsAdded,
    progressAfter,
    photoIds,
    restartCount: entry.project.restartCount,
    createdAt: write.createdAt,
  };
  const project = {
    ...applyNewStep(entry.project, step),
    lastStepAt: write.createdAt,
  };
  return replaceSteps(entry, project, upsertStep(entry.steps, step));
};

const applyStepUpdate = (
  entry: DiaryEntry,
  stepId: string,
  changes: StepUpdateRequest,
): DiaryEntry => {
  const step = entry.steps.find(({id}) => id === stepId);
  if (!step) {
    return entry;
  }
  const changedStep = {...step, ...changes};
  const project = applyStepRowsChange(
    entry.project,
    step,
    changedStep.rowsAdded,
  );
  return replaceSteps(entry, project, upsertStep(entry.steps, changedStep));
};

export const applyStepDeletion = (
  entry: DiaryEntry,
  stepId: string,
): DiaryEntry => {
  const {project} = applyStepUpdate(entry, stepId, {rowsAdded: null});
  return replaceSteps(entry, project, removeStep(entry.steps, stepId));
};

const applyEntryWrite = (
  entry: DiaryEntry,
  write: PendingWrite,
): DiaryEntry => {
  switch (write.kind) {
    case 'updateProject':
      return {
        ...entry,
        project: applyFieldChanges(
          entry.project,
          write.fields,
          getWriteDate(write),
        ),
      };
    case 'restartProject':
      return {...entry, project: applyRestart(entry.project)};
    case 'createStep':
      return applyStepCreation(entry, write);
    case 'updateStep':
      return applyStepUpdate(entry, write.stepId, write.fields);
    case 'deleteStep':
      return applyStepDeletion(entry, write.stepId);
    default:
      return entry;
  }
};

/** Returns the last server state with `writes` applied. Untouched entries keep their identity. */
export const applyWrites = (
  serverEntries: DiaryEntries,
  writes: PendingWrite[],
  owner: UserSummary,
): DiaryEntries => {
  const entries = {...serverEntries};
  for (const write of writes) {
    const entry = entries[write.projectId];
    if (write.kind === 'createProject') {
      entries[write.projectId] = createEntry(write, owner);
    } else if (write.kind === 'deleteProject') {
      delete entries[write.projectId];
    } else if (entry) {
      entries[write.projectId] = applyEntryWrite(entry, write);
    }
  }
  return entries;
};
