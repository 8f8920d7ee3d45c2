// The user's projects and steps as the server last returned them, without pending writes.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import {applyStepDeletion} from '../domain/applyWrites';
import {
  type DiaryEntries,
  type DiaryEntry,
  type Project,
  type Step,
  upsertStep,
} from '../domain/diary';
import {writeConfirmed} from './queueSlice';

export interface DiaryState {
  entries: DiaryEntries;
  /** False until this device has fetched the project list once. */
  hasLoaded: boolean;
}

const initialState: DiaryState = {entries: {}, hasLoaded: false};

const EMPTY_TIMELINE = {steps: [], stepsRevision: 0};

const mergeFetchedProject = (
  entry: DiaryEntry | undefined,
  project: Project,
): DiaryEntry => {
  // An unchanged entry keeps its identity, so it is neither rendered nor stored again.
  if (entry && isEqual(entry.project, project)) {
    return entry;
  }
  if (project.stepCount === 0) {
    return {project, steps: [], stepsRevision: project.revision};
  }
  return {...(entry ?? EMPTY_TIMELINE), project};
};

const mergeWriteResponse = (
  entry: DiaryEntry | undefined,
  project: Project,
  step: Step | undefined,
): DiaryEntry => {
  const {steps, stepsRevision} = entry ?? EMPTY_TIMELINE;
  // A larger gap means that another device wrote too, so the steps stay due for a fetch.
  const isOnlyChange = project.revision === stepsRevision + 1;
  return {
    project,
    steps: step ? upsertStep(steps, step) : steps,
    stepsRevision: isOnlyChange ? project.revision : stepsRevision,
  };
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    projectsFetched: (state, {payload: projects}: PayloadAction<Project[]>) => {
      state.entries = Object.fromEntries(
        projects.map(project => [
          project.id,
          mergeFetchedProject(state.entries[project.id], project),
        ]),
      );
      state.hasLoaded = true;
    },

    stepsFetched: (
      state,
      {payload}: PayloadAction<{project: Project; steps: Step[]}>,
    ) => {
      state.entries[payload.project.id] = {
        ...payload,
        stepsRevision: payload.project.revision,
      };
    },

    projectNotFound: (state, {payload: projectId}: PayloadAction<string>) => {
      delete state.entries[projectId];
    },
  },
  extraReducers: builder => {
    builder.addCase(
      writeConfirmed,
      ({entries}, {payload: {write, project, step}}) => {
        const entry = entries[write.projectId];
        if (write.kind === 'deleteProject') {
          delete entries[write.projectId];
        }
        if (write.kind === 'deleteStep' && entry) {
          entries[write.projectId] = applyStepDeletion(entry, write.stepId);
        }
        if (project) {
          entries[project.id] = mergeWriteResponse(
            entries[project.id],
            project,
            step,
          );
        }
      },
    );
  },
  selectors: {
    selectServerEntries: state => state.entries,
    selectHasDiaryLoaded: state => state.hasLoaded,
  },
});

export const {projectNotFound, projectsFetched, stepsFetched} =
  diarySlice.actions;
export const {selectHasDiaryLoaded, selectServerEntries} = diarySlice.selectors;
