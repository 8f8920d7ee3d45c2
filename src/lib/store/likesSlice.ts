import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What the user last chose for a project. It overrides `isLiked` in every loaded copy. */
interface LikeChoice {
  isLiked: boolean;
  isSaving: boolean;
}

type LikeAction = PayloadAction<{projectId: string; isLiked: boolean}>;

const initialState: Record<string, LikeChoice> = {};

export const likesSlice = createSlice({
  name: 'likes',
  initialState,
  reducers: {
    likeChosen: (state, {payload: {projectId, isLiked}}: LikeAction) => {
      state[projectId] = {isLiked, isSaving: true};
    },
    likeSettled: (state, {payload: {projectId, isLiked}}: LikeAction) => {
      // The choice is absent if the user changed during the request.
      if (state[projectId]) {
        state[projectId] = {isLiked, isSaving: false};
      }
    },
  },
  selectors: {
    selectLikeChoice: (state, projectId: string) => state[projectId],
  },
});

export const {likeChosen, likeSettled} = likesSlice.actions;
export const {selectLikeChoice} = likesSlice.selectors;
