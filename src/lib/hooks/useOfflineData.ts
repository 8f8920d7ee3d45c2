import noop from 'lodash/noop';
import {useEffect, useState} from 'react';

import {isNotFoundError} from '../api/errors';
import {usePlatform} from '../platform/PlatformContext';
import {readDocuments, writeDocuments} from '../store/documentStorage';
import {CACHE_PREFIX} from '../store/persistedState';
import {selectStorageScope} from '../store/sessionSlice';
import {useAppSelector} from './store';

interface OfflineCopy<Data> {
  data: Data;
  savedAt: string;
}

interface OfflineCopyResult<Data> {
  /** The stored copy. Null unless the request failed without data. */
  copy: OfflineCopy<Data> | null;
  isReading: boolean;
}

/** The status fields of an RTK Query result. */
export interface QueryState {
  error?: unknown;
  isError: boolean;
  isFetchNextPageError?: boolean;
  fulfilledTimeStamp?: number;
}

export interface OfflineData<Data> {
  data: Data | undefined;
  /** When `data` was loaded, if it is shown in place of a failed request. */
  savedAt: string | undefined;
  /** True when the request has failed and there is no `data` to show. */
  hasFailed: boolean;
}

/**
 * Stores each `data` of a query under `name`, and reads it back when the query fails without data.
 * A 404 deletes the copy. A null `name` disables the hook. A copy that cannot be read or written
 * counts as absent, because the server still has the original.
 */
const useOfflineCopy = <Data>(
  name: string | null,
  data: Data | undefined,
  error: unknown,
): OfflineCopyResult<Data> => {
  const {storage} = usePlatform();
  const scope = useAppSelector(selectStorageScope);
  const [storedCopy, setStoredCopy] = useState<OfflineCopy<Data> | null>();

  const documentName = name && CACHE_PREFIX + name;
  const isNotFound = isNotFoundError(error);
  const isCopyNeeded =
    Boolean(documentName && error) && !isNotFound && data === undefined;

  useEffect(() => {
    if (documentName && (isNotFound || data !== undefined)) {
      const copy = isNotFound
        ? null
        : {data, savedAt: new Date().toISOString()};
      writeDocuments(storage, scope, {[documentName]: copy}).catch(noop);
    }
  }, [data, documentName, isNotFound, scope, storage]);

  useEffect(() => {
    if (!documentName || !isCopyNeeded) {
      return;
    }
    let isCurrent = true;
    readDocuments(storage, scope, [documentName])
      .then(
        documents =>
          (documents[documentName] as OfflineCopy<Data> | undefined) ?? null,
      )
      .catch(() => null)
      .then(copy => isCurrent && setStoredCopy(copy));

    return () => {
      isCurrent = false;
      setStoredCopy(undefined);
    };
  }, [documentName, isCopyNeeded, scope, storage]);

  return {
    copy: (isCopyNeeded && storedCopy) || null,
    isReading: isCopyNeeded && storedCopy === undefined,
  };
};

/** Returns when the data of `query` was loaded, if a later request has failed to replace it. */
export const getStaleDataTime = (query: QueryState): string | undefined =>
  query.isError && !query.isFetchNextPageError && query.fulfilledTimeStamp
    ? new Date(query.fulfilledTimeStamp).toISOString()
    : undefined;

/** Returns what a screen shows for `query`: its `data`, or else the copy stored under `name`. */
export const useOfflineData = <Data>(
  name: string | null,
  data: Data | undefined,
  query: QueryState,
): OfflineData<Data> => {
  const {copy, isReading} = useOfflineCopy(name, data, query.error);
  const shownData = data ?? copy?.data;

  return {
    data: shownData,
    savedAt: copy?.savedAt ?? getStaleDataTime(query),
    hasFailed: shownData === undefined && query.isError && !isReading,
  };
};
