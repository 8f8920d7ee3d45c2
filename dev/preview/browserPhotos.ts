import type {
  ImageResizer,
  PhotoPicker,
  PhotoUploader,
} from '../../src/lib/platform/types';
import {isSwitchOn} from './switches';

const chooseImageFiles = (maxCount: number): Promise<string[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], file => URL.createObjectURL(file))),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

export const photoPicker: PhotoPicker = {
  takePhoto: () => chooseImageFiles(1),
  pickFromLibrary: chooseImageFiles,
};

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, {maxSidePixels, quality}) {
    const image = Object.assign(document.createElement('img'), {src: uri});
    await image.decode();

    const scale = Math.min(
      1,
      maxSidePixels / Math.max(image.width, image.height),
    );
    const size = {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
    return canvas.toDataURL('image/jpeg', quality);
  },
};

export const photoUploader: PhotoUploader = {
  async uploadFile({url, headers, clientId, fileUri, signal}) {
    const body = new FormData();
    body.append('clientId', clientId);
    // The server rejects an empty file.
    body.append(
      'file',
      isSwitchOn('areUploadsFailing')
        ? new Blob()
        : await (await fetch(fileUri)).blob(),
    );
    return (await fetch(url, {method: 'POST', headers, body, signal})).status;
  },
};
