// Small per-user values that exist only on the device. Each has its own storage key.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {writesEnqueued} from './queueSlice';

export type StoredValuesState = Record<string, unknown>;

/** Values named with this prefix hold unsaved work, so signing out asks before deleting them. */
export const DRAFT_PREFIX = 'draft/';

const initialState: StoredValuesState = {};

const listDrafts = (state: StoredValuesState): unknown[] =>
  Object.keys(state)
    .filter(name => name.startsWith(DRAFT_PREFIX))
    .map(name => state[name]);

const setStoredValue = (
  state: StoredValuesState,
  name: string,
  value: unknown,
): void => {
  if (value === null) {
    delete state[name];
  } else {
    state[name] = value;
  }
};

export const storedValuesSlice = createSlice({
  name: 'storedValues',
  initialState,
  reducers: {
    /** A `value` of null deletes the stored value. */
    storedValueChanged: (
      state,
      {payload: {name, value}}: PayloadAction<{name: string; value: unknown}>,
    ) => {
      setStoredValue(state, name, value);
    },
  },
  extraReducers: builder => {
    builder.addCase(writesEnqueued, (state, {payload: {storedValues = {}}}) => {
      Object.entries(storedValues).forEach(([name, value]) =>
        setStoredValue(state, name, value),
      );
    });
  },
  selectors: {
    selectStoredValue: (state, name: string) => state[name],
    selectHasDrafts: state => listDrafts(state).length > 0,
  },
});

/** Lists the `photoIds` of all drafts, whose files must stay on the device. */
export const listDraftPhotoIds = (state: StoredValuesState): string[] =>
  listDrafts(state).flatMap(
    draft => (draft as {photoIds?: string[]}).photoIds ?? [],
  );

export const {storedValueChanged} = storedValuesSlice.actions;
export const {selectHasDrafts, selectStoredValue} = storedValuesSlice.selectors;
