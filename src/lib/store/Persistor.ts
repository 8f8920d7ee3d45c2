import isEmpty from 'lodash/isEmpty';
import noop from 'lodash/noop';

import type {KeyValueStorage} from '../platform/types';
import {writeDocuments} from './documentStorage';
import {getChangedDocuments} from './persistedState';
import type {RootState} from './rootReducer';
import {selectStorageScope} from './sessionSlice';

/** Writes the difference between a state and the state that storage holds. */
export class Persistor {
  private storedState: RootState | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Runs `task` after all earlier tasks have settled, so storage writes never interleave. */
  runExclusively(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(noop);
    return result;
  }

  /** Declares that `state` was read from storage. Nothing is written before the first call. */
  setStoredState(state: RootState): void {
    this.storedState = state;
  }

  /** Must run inside `runExclusively`. After a failure, the next call writes these changes too. */
  async writeState(state: RootState): Promise<void> {
    if (!this.storedState) {
      throw new Error('writeState requires an earlier call of setStoredState');
    }
    const documents = getChangedDocuments(this.storedState, state);
    if (!isEmpty(documents)) {
      await writeDocuments(this.storage, selectStorageScope(state), documents);
    }
    this.storedState = state;
  }
}
