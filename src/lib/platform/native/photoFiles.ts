import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';

import type {PhotoFiles} from '../types';
import {deleteIfExists, toFilePath, toFileUri} from './files';

const EXTENSION = '.jpg';

// DocumentDirectoryPath changes when iOS updates the app, so these paths are never stored.
const getUserDirectory = (userId: string): string =>
  `${DocumentDirectoryPath}/photos/${userId}`;

const getPhotoPath = (userId: string, photoId: string): string =>
  `${getUserDirectory(userId)}/${photoId}${EXTENSION}`;

export const photoFiles: PhotoFiles = {
  async saveFile(userId, photoId, temporaryUri) {
    const photoPath = getPhotoPath(userId, photoId);
    await mkdir(getUserDirectory(userId));
    await moveFile(toFilePath(temporaryUri), photoPath);
    return toFileUri(photoPath);
  },

  async listFiles(userId) {
    const directory = getUserDirectory(userId);
    const files = (await exists(directory)) ? await readDir(directory) : [];
    return Object.fromEntries(
      files.map(({name, path}) => [
        name.replace(EXTENSION, ''),
        toFileUri(path),
      ]),
    );
  },

  deleteFile: (userId, photoId) =>
    deleteIfExists(getPhotoPath(userId, photoId)),

  deleteAllFiles: userId => deleteIfExists(getUserDirectory(userId)),
};
