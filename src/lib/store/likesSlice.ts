import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {accountApi} from '../api/accountApi';
import {feedApi} from '../api/feedApi';
import type {ProjectCard} from '../api/generated';

/** What the user last chose for a project. It overrides `isLiked` in every loaded copy. */
interface LikeChoice {
  isLiked: boolean;
  isSaving: boolean;
}

interface LikesState {
  choiceByProjectId: Record<string, LikeChoice>;
  /** The queries that started after the last saved choice, so their responses include it. */
  freshRequestIds: string[];
}

type LikeAction = PayloadAction<{projectId: string; isLiked: boolean}>;

const {feedPages, getProject, userProjectPages} = feedApi.endpoints;
const {likedProjects} = accountApi.endpoints;
const LIST_ENDPOINTS = [feedPages, likedProjects, userProjectPages];

const isQueryPending = isAnyOf(
  getProject.matchPending,
  ...LIST_ENDPOINTS.map(endpoint => endpoint.matchPending),
);
const isListFulfilled = isAnyOf(
  ...LIST_ENDPOINTS.map(endpoint => endpoint.matchFulfilled),
);

/** A fresh response replaces saved choices, which the user may have changed on another device. */
const applyResponse = (
  state: LikesState,
  requestId: string,
  projects: Pick<ProjectCard, 'id' | 'isLiked'>[],
): void => {
  if (!state.freshRequestIds.includes(requestId)) {
    return;
  }
  state.freshRequestIds = state.freshRequestIds.filter(id => id !== requestId);

  for (const {id, isLiked} of projects) {
    const choice = state.choiceByProjectId[id];
    if (choice && !choice.isSaving) {
      choice.isLiked = isLiked;
    }
  }
};

const initialState: LikesState = {choiceByProjectId: {}, freshRequestIds: []};

export const likesSlice = createSlice({
  name: 'likes',
  initialState,
  reducers: {
    likeChosen: (state, {payload: {projectId, isLiked}}: LikeAction) => {
      state.choiceByProjectId[projectId] = {isLiked, isSaving: true};
    },
    likeSettled: (state, {payload: {projectId, isLiked}}: LikeAction) => {
      // The choice is absent if the user changed during the request.
      if (state.choiceByProjectId[projectId]) {
        state.choiceByProjectId[projectId] = {isLiked, isSaving: false};
        state.freshRequestIds = [];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isQueryPending, (state, {meta}) => {
        state.freshRequestIds.push(meta.requestId);
      })
      .addMatcher(getProject.matchFulfilled, (state, {meta, payload}) =>
        applyResponse(state, meta.requestId, [payload]),
      )
      .addMatcher(isListFulfilled, (state, {meta, payload: {pages}}) => {
        // The payload of a next-page request repeats the earlier pages from the cache.
        const fetchedPages = meta.arg.direction ? pages.slice(-1) : pages;
        const projects = fetchedPages.flatMap(page => page.items);
        applyResponse(state, meta.requestId, projects);
      }),
  selectors: {
    selectLikeChoice: (state, projectId: string) =>
      state.choiceByProjectId[projectId],
  },
});

export const {likeChosen, likeSettled} = likesSlice.actions;
export const {selectLikeChoice} = likesSlice.selectors;
