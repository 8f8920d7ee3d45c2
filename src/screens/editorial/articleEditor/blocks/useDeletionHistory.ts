import {useState} from 'react';

interface Deletion<Value> {
  index: number;
  value: Value;
}

/** Records the values deleted from an array. `undoDeletion` inserts them again, newest first. */
export const useDeletionHistory = <Value>(
  insertValue: (index: number, value: Value) => void,
) => {
  const [deletions, setDeletions] = useState<Deletion<Value>[]>([]);
  const [latestDeletion, ...earlierDeletions] = deletions;

  const recordDeletion = (index: number, value: Value) =>
    setDeletions([{index, value}, ...deletions]);

  const undoDeletion = () => {
    if (latestDeletion) {
      setDeletions(earlierDeletions);
      insertValue(latestDeletion.index, latestDeletion.value);
    }
  };

  return {latestDeletion, recordDeletion, undoDeletion};
};
