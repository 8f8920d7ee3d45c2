import {captureRef} from 'react-native-view-shot';

import type {Sharing} from '../../src/lib/platform/types';

const downloadFile = (href: string, fileName: string): void =>
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();

/** Downloads the file that a phone would pass to its share sheet. */
export const sharing: Sharing = {
  async shareViewAsImage(view, fileName) {
    downloadFile(await captureRef(view, {result: 'data-uri'}), fileName);
  },

  async shareDownload({url, headers, fileName}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw new Error(`GET ${url} responded with ${response.status}`);
    }
    downloadFile(URL.createObjectURL(await response.blob()), fileName);
  },

  async deleteSharedFiles() {},
};
