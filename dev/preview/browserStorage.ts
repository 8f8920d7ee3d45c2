import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';

import type {KeyValueStorage} from '../../src/lib/platform/types';

/** Key-value storage in the IndexedDB database `databaseName`. */
export const createBrowserStorage = (databaseName: string): KeyValueStorage => {
  const store = createStore(databaseName, 'values');

  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
};
