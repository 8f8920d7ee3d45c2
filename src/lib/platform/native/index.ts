import {API_URL} from '@env';

import type {Platform} from '../types';
import {device} from './device';
import {imageCache} from './imageCache';
import {imageResizer} from './imageResizer';
import {keychain} from './keychain';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeHtmlView} from './NativeHtmlView';
import {permissions} from './permissions';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {photoUploader} from './photoUploader';
import {pushGateway} from './pushGateway';
import {sharing} from './sharing';
import {storage} from './storage';

if (!API_URL) {
  throw new Error('API_URL was not set when this bundle was built');
}

export const nativePlatform: Platform = {
  apiUrl: API_URL.replace(/\/+$/, ''),
  fetch: request => fetch(request),
  storage,
  keychain,
  device,
  permissions,
  photoPicker,
  imageResizer,
  photoFiles,
  photoUploader,
  imageCache,
  sharing,
  pushGateway,
  DatePicker: NativeDatePicker,
  HtmlView: NativeHtmlView,
};
