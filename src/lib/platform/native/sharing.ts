import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

import type {DownloadRequest, Sharing} from '../types';
import {deleteIfExists, toFilePath, toFileUri} from './files';

// On Android, react-native-share can grant other apps access only to the internal cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
const CONNECTION_TIMEOUT_MS = 20_000;
const READ_TIMEOUT_MS = 60_000;

/**
 * Deletes the previously shared file and resolves to the path for the next one. A file must outlive
 * its share sheet, because the receiving Android app reads it after the sheet has closed.
 */
const prepareSharePath = async (fileName: string): Promise<string> => {
  await deleteIfExists(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  return `${SHARE_DIRECTORY}/${fileName}`;
};

const downloadToPath = (
  {url, headers}: DownloadRequest,
  path: string,
): Promise<DownloadResultT> =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // On iOS, `promise` never settles if an interrupted download could be resumed.
      resumable: () => reject(new Error(`GET ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });

const openShareSheet = async (path: string, mimeType: string) => {
  await Share.open({url: toFileUri(path), type: mimeType, failOnCancel: false});
};

export const sharing: Sharing = {
  async shareViewAsImage(view, fileName) {
    const path = await prepareSharePath(fileName);
    const temporaryUri = await captureRef(view, {format: 'png'});
    await moveFile(toFilePath(temporaryUri), path);
    await openShareSheet(path, 'image/png');
  },

  async shareDownload(request) {
    const path = await prepareSharePath(request.fileName);
    const {statusCode} = await downloadToPath(request, path);
    if (statusCode !== 200) {
      throw new Error(`GET ${request.url} responded with ${statusCode}`);
    }
    await openShareSheet(path, request.mimeType);
  },

  deleteSharedFiles: () => deleteIfExists(SHARE_DIRECTORY),
};
