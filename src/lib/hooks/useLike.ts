import {useTranslation} from 'react-i18next';

import type {LikeState, ProjectCard} from '../api/generated';
import {usePlatform} from '../platform/PlatformContext';
import {changeLike} from '../services/likes';
import {selectLikeChoice} from '../store/likesSlice';
import {useAppDispatch, useAppSelector} from './store';
import {useErrorMessage} from './useErrorMessage';
import {useIsCurrentUser} from './useIsCurrentUser';
import {useRequireSignIn} from './useRequireSignIn';
import {useToast} from './useToast';

export type LikeableProject = Pick<
  ProjectCard,
  'id' | 'isLiked' | 'likeCount' | 'owner' | 'title'
>;

interface Like extends LikeState {
  isOwnProject: boolean;
  /** Opens Sign-in for a visitor. */
  setIsLiked: (isLiked: boolean) => void;
}

export const useLike = (project: LikeableProject): Like => {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const isOwnProject = useIsCurrentUser(project.owner.id);
  const isLiked = useAppSelector(
    state => selectLikeChoice(state, project.id)?.isLiked ?? project.isLiked,
  );
  const otherLikeCount = project.likeCount - Number(project.isLiked);

  const saveLike = (newIsLiked: boolean) => {
    device.playHapticTap();
    dispatch(changeLike(project.id, newIsLiked)).catch(error =>
      showToast(t('feed.like.failed', {reason: getErrorMessage(error)})),
    );
  };

  return {
    isLiked,
    isOwnProject,
    likeCount: otherLikeCount + Number(isLiked),
    setIsLiked: newIsLiked => {
      if (newIsLiked !== isLiked) {
        requireSignIn(() => saveLike(newIsLiked));
      }
    },
  };
};
