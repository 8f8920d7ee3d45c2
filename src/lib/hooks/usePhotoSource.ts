import type {ImageSource} from 'expo-image';
import {useMemo, useState} from 'react';
import {PixelRatio} from 'react-native';

import {buildAuthHeaders} from '../api/authorization';
import {buildPhotoUrl, listVariantsForWidth} from '../api/photoUrls';
import {usePlatform} from '../platform/PlatformContext';
import {selectLocalPhotoUri} from '../store/localPhotosSlice';
import {selectToken} from '../store/sessionSlice';
import {selectIsServerUnreachable} from '../store/syncSlice';
import {useAppSelector} from './store';

interface PhotoSource {
  source: ImageSource;
  /** Changes when a failed image should load again. Use it as the image's `key`. */
  attemptKey: number;
  handleError: () => void;
}

/**
 * Prefers the device's own copy of a photo. If a variant fails to load, it tries the smaller ones,
 * which the image cache may hold while offline, and starts over when connectivity changes.
 */
export const usePhotoSource = (
  photoId: string,
  displayWidth: number,
): PhotoSource => {
  const {apiUrl} = usePlatform();
  const token = useAppSelector(selectToken);
  const localUri = useAppSelector(state => selectLocalPhotoUri(state, photoId));
  const isOffline = useAppSelector(selectIsServerUnreachable);
  const [attempt, setAttempt] = useState({
    key: 0,
    isOffline,
    failedUrls: [] as string[],
  });

  if (attempt.failedUrls.length > 0 && attempt.isOffline !== isOffline) {
    setAttempt({key: attempt.key + 1, isOffline, failedUrls: []});
  }

  const urls = listVariantsForWidth(displayWidth * PixelRatio.get()).map(
    variant => buildPhotoUrl(apiUrl, photoId, variant),
  );
  const untriedUrl = urls.find(url => !attempt.failedUrls.includes(url));
  const remoteUri = untriedUrl ?? urls.at(-1);
  const source = useMemo(
    () =>
      localUri
        ? {uri: localUri}
        : {uri: remoteUri, headers: buildAuthHeaders(token)},
    [localUri, remoteUri, token],
  );

  const handleError = () => {
    if (untriedUrl) {
      setAttempt({
        ...attempt,
        isOffline,
        failedUrls: [...attempt.failedUrls, untriedUrl],
      });
    }
  };

  return {source, attemptKey: attempt.key, handleError};
};
