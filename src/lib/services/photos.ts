import {isAnyOf} from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import {v4 as createUuid} from 'uuid';

import {buildAuthHeaders} from '../api/authorization';
import {createApiError} from '../api/errors';
import {api} from '../api/generated';
import type {PhotoFiles, ResizeOptions} from '../platform/types';
import {selectOrphanedPhotoIds} from '../store/diarySelectors';
import {projectsFetched, stepsFetched} from '../store/diarySlice';
import {
  type LocalPhotosState,
  photoImported,
  selectLocalPhotoUri,
} from '../store/localPhotosSlice';
import {
  failedPhotosDiscarded,
  listReferencedPhotoIds,
} from '../store/queueSlice';
import type {RootState} from '../store/rootReducer';
import {selectToken, selectUser} from '../store/sessionSlice';
import {listDraftPhotoIds} from '../store/storedValuesSlice';
import type {AppThunk, StartAppListening} from '../store/types';
import {UNCACHED} from './requests';

const UPLOAD_FORMAT: ResizeOptions = {maxSidePixels: 2048, quality: 0.8};
const UPLOAD_TIMEOUT_MS = 90_000;

/** Resizes the picked image at `temporaryUri`, keeps a copy, and resolves to its new photo id. */
export const importPhoto =
  (temporaryUri: string): AppThunk<string> =>
  async (dispatch, getState, {platform}) => {
    const photoId = createUuid();
    const resizedUri = await platform.imageResizer.resizeToJpeg(
      temporaryUri,
      UPLOAD_FORMAT,
    );
    const user = selectUser(getState());
    if (!user) {
      throw new Error(`the session ended before photo ${photoId} was saved`);
    }

    const uri = await platform.photoFiles.saveFile(
      user.id,
      photoId,
      resizedUri,
    );
    dispatch(photoImported({photoId, uri}));
    return photoId;
  };

/** Uploads an imported photo, which keeps its id on the server. Rejects with an ApiError. */
export const uploadPhoto =
  (photoId: string, signal?: AbortSignal): AppThunk =>
  async (dispatch, getState, {platform}) => {
    const token = selectToken(getState());
    const fileUri = selectLocalPhotoUri(getState(), photoId);
    if (!token || !fileUri) {
      throw createApiError(404, 'upload_failed');
    }

    const status = await platform.photoUploader
      .uploadFile({
        url: `${platform.apiUrl}/photos`,
        headers: buildAuthHeaders(token),
        clientId: photoId,
        fileUri,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
      })
      .catch(() => Promise.reject(createApiError(null, 'network')));

    // A status alone may be a proxy's. This request ends the session if the API refuses the token.
    if (status === 401) {
      await dispatch(api.endpoints.getProfile.initiate(undefined, UNCACHED));
    }
    // Any other 2xx status comes from something between the device and the server.
    if (status !== 201) {
      throw createApiError(status, 'upload_failed');
    }
  };

/** Deletes the user's photo files that no write or draft refers to, and resolves to the others. */
export const loadLocalPhotos = async (
  photoFiles: PhotoFiles,
  userId: string,
  {queue, storedValues}: Pick<RootState, 'queue' | 'storedValues'>,
): Promise<LocalPhotosState> => {
  const uriByPhotoId = await photoFiles.listFiles(userId);
  const referencedPhotos = pick(uriByPhotoId, [
    ...listReferencedPhotoIds(queue),
    ...listDraftPhotoIds(storedValues),
  ]);
  const unreferencedIds = Object.keys(uriByPhotoId).filter(
    photoId => !(photoId in referencedPhotos),
  );

  await Promise.all(
    unreferencedIds.map(photoId => photoFiles.deleteFile(userId, photoId)),
  );
  return referencedPhotos;
};

/** Discards the failed photos of a record that another device deleted, so sign-out stops warning about them. */
export const registerFailedPhotoCleanup = (
  startListening: StartAppListening,
): void => {
  startListening({
    matcher: isAnyOf(projectsFetched, stepsFetched),
    effect: (_action, {dispatch, getState}) => {
      const photoIds = selectOrphanedPhotoIds(getState());
      if (photoIds.length > 0) {
        dispatch(failedPhotosDiscarded(photoIds));
      }
    },
  });
};
