import pick from 'lodash/pick';
import {v4 as createUuid} from 'uuid';

import {buildAuthHeaders, tokenRejected} from '../api/authorization';
import {createApiError} from '../api/errors';
import type {PhotoFiles, ResizeOptions} from '../platform/types';
import {
  type LocalPhotosState,
  photoImported,
  selectLocalPhotoUri,
} from '../store/localPhotosSlice';
import {listReferencedPhotoIds} from '../store/queueSlice';
import type {RootState} from '../store/rootReducer';
import {selectStorageScope, selectToken} from '../store/sessionSlice';
import {listDraftPhotoIds} from '../store/storedValuesSlice';
import type {AppThunk} from '../store/types';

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
    const uri = await platform.photoFiles.saveFile(
      selectStorageScope(getState()),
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

    if (status === 401) {
      dispatch(tokenRejected({token}));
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
