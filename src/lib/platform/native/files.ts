import {exists, unlink} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export const toFileUri = (path: string): string =>
  FILE_SCHEME + encodeURI(path);

/** react-native-fs accepts a `file://` prefix, but does not decode percent escapes. */
export const toFilePath = (uri: string): string =>
  decodeURI(uri.replace(FILE_SCHEME, ''));

/** Deletes a file, or a directory with its contents. */
export const deleteIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};
