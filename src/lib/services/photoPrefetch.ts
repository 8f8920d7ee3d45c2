// Downloads covers and pattern photos into the image cache, so that they show offline.
import compact from 'lodash/compact';

import {buildAuthHeaders} from '../api/authorization';
import {buildPhotoUrl, COVER_VARIANT} from '../api/photoUrls';
import {getCoverPhotoId, type Project} from '../domain/diary';
import {projectsFetched} from '../store/diarySlice';
import {writeConfirmed} from '../store/queueSlice';
import {selectToken} from '../store/sessionSlice';
import type {AppListener, StartAppListening} from '../store/types';

const listPhotoUrls = (apiUrl: string, project: Project): string[] => {
  const coverPhotoId = getCoverPhotoId(project);
  const {patternPhotoId} = project;
  return compact([
    coverPhotoId && buildPhotoUrl(apiUrl, coverPhotoId, COVER_VARIANT),
    patternPhotoId && buildPhotoUrl(apiUrl, patternPhotoId, 320),
    patternPhotoId && buildPhotoUrl(apiUrl, patternPhotoId, 'full'),
  ]);
};

const prefetchPhotos = async (
  projects: Project[],
  {getState, extra: {platform}}: AppListener,
): Promise<void> => {
  const token = selectToken(getState());
  for (const project of projects) {
    await platform.imageCache.prefetchImages(
      listPhotoUrls(platform.apiUrl, project),
      buildAuthHeaders(token),
    );
    // A download cannot be aborted, so it can finish after sign-out has cleared the cache.
    if (selectToken(getState()) !== token) {
      await platform.imageCache.clearImages();
      return;
    }
  }
};

export const registerPhotoPrefetch = (
  startListening: StartAppListening,
): void => {
  startListening({
    actionCreator: projectsFetched,
    effect: ({payload: projects}, listener) =>
      prefetchPhotos(projects, listener),
  });
  startListening({
    actionCreator: writeConfirmed,
    effect: ({payload}, listener) =>
      prefetchPhotos(compact([payload.project]), listener),
  });
};
