import {api} from '../api/generated';
import {likeChosen, likeSettled, selectLikeChoice} from '../store/likesSlice';
import type {AppThunk} from '../store/types';
import {UNTRACKED} from './requests';

const {likeProject, unlikeProject} = api.endpoints;

/**
 * Shows the change to `isLiked` at once and saves it. A project has one request in flight, so
 * rapid taps reach the server in order. A failure restores the saved state and rejects.
 */
export const changeLike =
  (projectId: string, isLiked: boolean): AppThunk =>
  async (dispatch, getState) => {
    const getChoice = () => selectLikeChoice(getState(), projectId);
    const isAlreadySaving = getChoice()?.isSaving;
    dispatch(likeChosen({projectId, isLiked}));
    if (isAlreadySaving) {
      return;
    }

    let isLikedOnServer = !isLiked;
    try {
      while (getChoice()?.isLiked === !isLikedOnServer) {
        const endpoint = isLikedOnServer ? unlikeProject : likeProject;
        await dispatch(endpoint.initiate({projectId}, UNTRACKED)).unwrap();
        isLikedOnServer = !isLikedOnServer;
      }
      dispatch(api.util.invalidateTags(['Likes']));
    } finally {
      dispatch(likeSettled({projectId, isLiked: isLikedOnServer}));
    }
  };
