// JSON documents in key-value storage, under `v1/<scope>/<name>`.
// A long document continues in the keys `<key>#1`, `<key>#2`...; the first value starts with
// `<chunk count>:`. No value then approaches Android's limit of 2 MB per row.
import noop from 'lodash/noop';
import range from 'lodash/range';

import type {KeyValueStorage} from '../platform/types';

/** Documents by name. In a write, null deletes the document. */
export type Documents = Record<string, unknown>;

const FORMAT_VERSION = 'v1';
// At most 3 UTF-8 bytes per UTF-16 code unit: 600 kB.
const MAX_CHUNK_LENGTH = 200_000;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

const getScopePrefix = (scope: string): string => `${FORMAT_VERSION}/${scope}/`;

const getDocumentKey = (chunkKey: string): string =>
  chunkKey.replace(/#\d+$/, '');

const splitIntoChunks = (text: string): string[] => {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  // Half of a surrogate pair cannot be stored as UTF-8.
  const end = LOW_SURROGATE.test(text.charAt(MAX_CHUNK_LENGTH))
    ? MAX_CHUNK_LENGTH - 1
    : MAX_CHUNK_LENGTH;
  return [text.slice(0, end), ...splitIntoChunks(text.slice(end))];
};

const encodeDocument = (key: string, document: unknown): [string, string][] => {
  const chunks = splitIntoChunks(JSON.stringify(document));
  return chunks.map((chunk, index) =>
    index === 0
      ? [key, `${chunks.length}:${chunk}`]
      : [`${key}#${index}`, chunk],
  );
};

const decodeDocument = async (
  storage: KeyValueStorage,
  key: string,
  firstValue: string,
): Promise<unknown> => {
  const chunkKeys = range(1, parseInt(firstValue, 10), 1).map(
    index => `${key}#${index}`,
  );
  const chunkByKey =
    chunkKeys.length > 0 ? await storage.getMany(chunkKeys) : {};
  const firstChunk = firstValue.slice(firstValue.indexOf(':') + 1);
  return JSON.parse(
    firstChunk + chunkKeys.map(chunkKey => chunkByKey[chunkKey]).join(''),
  );
};

const listKeys = async (
  storage: KeyValueStorage,
  scope: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key =>
    key.startsWith(getScopePrefix(scope)),
  );

export const listDocumentNames = async (
  storage: KeyValueStorage,
  scope: string,
): Promise<string[]> =>
  (await listKeys(storage, scope))
    .filter(key => key === getDocumentKey(key))
    .map(key => key.slice(getScopePrefix(scope).length));

/** Resolves to those of `names` that exist. Rejects if one of them is unreadable. */
export const readDocuments = async (
  storage: KeyValueStorage,
  scope: string,
  names: string[],
): Promise<Documents> => {
  const prefix = getScopePrefix(scope);
  const valueByKey = await storage.getMany(names.map(name => prefix + name));

  const documents: Documents = {};
  for (const name of names) {
    const value = valueByKey[prefix + name];
    const document = value
      ? await decodeDocument(storage, prefix + name, value)
      : null;
    if (document !== null) {
      documents[name] = document;
    }
  }
  return documents;
};

const removeDocumentKeys = async (
  storage: KeyValueStorage,
  scope: string,
  names: string[],
): Promise<void> => {
  const documentKeys = new Set(names.map(name => getScopePrefix(scope) + name));
  const keys = await listKeys(storage, scope);
  await storage.removeMany(
    keys.filter(key => documentKeys.has(getDocumentKey(key))),
  );
};

/** Writes `documents` in one transaction. A deletion is written as null, then its keys are removed. */
export const writeDocuments = async (
  storage: KeyValueStorage,
  scope: string,
  documents: Documents,
): Promise<void> => {
  const prefix = getScopePrefix(scope);
  const names = Object.keys(documents);
  await storage.setMany(
    Object.fromEntries(
      names.flatMap(name => encodeDocument(prefix + name, documents[name])),
    ),
  );

  const deletedNames = names.filter(name => documents[name] === null);
  if (deletedNames.length > 0) {
    // The transaction has committed, and a remaining null reads as absent.
    await removeDocumentKeys(storage, scope, deletedNames).catch(noop);
  }
};

export const deleteAllDocuments = async (
  storage: KeyValueStorage,
  scope: string,
): Promise<void> => storage.removeMany(await listKeys(storage, scope));
