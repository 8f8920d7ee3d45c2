import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizer} from '../types';
import {deleteIfExists, toFilePath} from './files';

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, {maxSidePixels, quality}) {
    const resizedImage = await NativeImageResizer.createResizedImage(
      uri,
      maxSidePixels,
      maxSidePixels,
      'JPEG',
      Math.round(quality * 100),
      /* rotation */ 0,
      /* outputPath */ null,
      /* keepMeta */ false,
      {mode: 'contain', onlyScaleDown: true},
    );
    await deleteIfExists(toFilePath(uri));
    return resizedImage.uri;
  },
};
