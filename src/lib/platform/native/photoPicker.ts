import compact from 'lodash/compact';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {PhotoPicker, PickerResult} from '../types';

// The library reports failures in the response and never rejects.
const toPickerResult = ({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickerResult => {
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new Error(`The picker failed with ${errorCode}: ${errorMessage}`);
  }
  return compact(assets.map(asset => asset.uri));
};

export const photoPicker: PhotoPicker = {
  takePhoto: () =>
    launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    }).then(toPickerResult),

  pickFromLibrary: maxCount =>
    launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // iOS then converts HEIC and RAW photos to JPEG.
      assetRepresentationMode: 'compatible',
    }).then(toPickerResult),
};
