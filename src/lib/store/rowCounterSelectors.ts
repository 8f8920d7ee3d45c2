import type {CountedDay} from '../domain/rowCounter';
import {selectDiaryEntries} from './diarySelectors';
import {selectRejectedWrites} from './queueSlice';
import type {RootState} from './rootReducer';
import {DRAFT_PREFIX, selectStoredValue} from './storedValuesSlice';

export interface RowCounter {
  days: CountedDay[];
  /** Null after Undo or a correction, when the last tap no longer explains the row number. */
  lastTapAt: string | null;
}

/** A counter is stored only while it has unlogged rows, so sign-out warns only then. */
const COUNTER_PREFIX = `${DRAFT_PREFIX}rowCounter/`;

const EMPTY_COUNTER: RowCounter = {days: [], lastTapAt: null};

export const getCounterName = (projectId: string): string =>
  COUNTER_PREFIX + projectId;

/** A pattern repeat is a setting, not unsaved work, so its name has no `DRAFT_PREFIX`. */
export const getRepeatName = (projectId: string): string =>
  `patternRepeat/${projectId}`;

export const selectRowCounter = (
  state: RootState,
  projectId: string,
): RowCounter =>
  (selectStoredValue(state, getCounterName(projectId)) as
    RowCounter | undefined) ?? EMPTY_COUNTER;

/** Lists the stored counters whose project is neither in the diary nor kept as a rejected write. */
export const listOrphanedCounterNames = (state: RootState): string[] => {
  const rejectedProjectIds = selectRejectedWrites(state)
    .filter(write => write.kind === 'createProject')
    .map(write => write.projectId);
  const validNames = [
    ...Object.keys(selectDiaryEntries(state)),
    ...rejectedProjectIds,
  ].map(getCounterName);

  return Object.keys(state.storedValues).filter(
    name => name.startsWith(COUNTER_PREFIX) && !validNames.includes(name),
  );
};
