// Maps the persisted slices to storage documents: one per project and per stored value.
import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';

import type {CurrentUser} from '../api/generated';
import type {DiaryEntries} from '../domain/diary';
import type {KeyValueStorage} from '../platform/types';
import {
  type Documents,
  listDocumentNames,
  readDocuments,
} from './documentStorage';
import {queueSlice, type QueueState} from './queueSlice';
import type {RootState} from './rootReducer';

/** Documents with this prefix are copies of responses. They are read on demand, not at start-up. */
export const CACHE_PREFIX = 'cache/';
const PROJECT_PREFIX = 'project/';
const VALUE_PREFIX = 'value/';

export interface PersistedState extends Pick<
  RootState,
  'diary' | 'queue' | 'storedValues'
> {
  user: CurrentUser | null;
}

const getSingleDocuments = (state: RootState): Documents => ({
  user: state.session.user,
  queue: state.queue,
  hasDiaryLoaded: state.diary.hasLoaded,
});

const diffDocuments = (
  prefix: string,
  previous: Documents,
  current: Documents,
): Documents => {
  if (previous === current) {
    return {};
  }
  const changedNames = Object.keys(current).filter(
    name => current[name] !== previous[name],
  );
  const deletedNames = Object.keys(previous).filter(name => !(name in current));
  return Object.fromEntries(
    [...changedNames, ...deletedNames].map(name => [
      prefix + name,
      current[name] ?? null,
    ]),
  );
};

const pickByPrefix = (documents: Documents, prefix: string): Documents =>
  mapKeys(
    pickBy(documents, (_document, name) => name.startsWith(prefix)),
    (_document, name) => name.slice(prefix.length),
  );

export const hasPersistedStateChanged = (
  previous: RootState,
  current: RootState,
): boolean =>
  previous.session.user !== current.session.user ||
  previous.queue !== current.queue ||
  previous.diary !== current.diary ||
  previous.storedValues !== current.storedValues;

export const getChangedDocuments = (
  previous: RootState,
  current: RootState,
): Documents => ({
  ...diffDocuments(
    '',
    getSingleDocuments(previous),
    getSingleDocuments(current),
  ),
  ...diffDocuments(
    PROJECT_PREFIX,
    previous.diary.entries,
    current.diary.entries,
  ),
  ...diffDocuments(VALUE_PREFIX, previous.storedValues, current.storedValues),
});

export const readPersistedState = async (
  storage: KeyValueStorage,
  scope: string,
): Promise<PersistedState> => {
  const names = await listDocumentNames(storage, scope);
  const documents = await readDocuments(
    storage,
    scope,
    names.filter(name => !name.startsWith(CACHE_PREFIX)),
  );

  return {
    user: (documents.user as CurrentUser | undefined) ?? null,
    queue:
      (documents.queue as QueueState | undefined) ??
      queueSlice.getInitialState(),
    diary: {
      entries: pickByPrefix(documents, PROJECT_PREFIX) as DiaryEntries,
      hasLoaded: documents.hasDiaryLoaded === true,
    },
    storedValues: pickByPrefix(documents, VALUE_PREFIX),
  };
};
