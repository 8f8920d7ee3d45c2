import {useCallback} from 'react';

import {
  selectStoredValue,
  storedValueChanged,
} from '../store/storedValuesSlice';
import {useAppDispatch, useAppSelector} from './store';

/** Like `useState`, for a small JSON value that persists per user under `name`. Null means absent. */
export const useStoredValue = <Value>(
  name: string,
): [Value | null, (value: Value | null) => void] => {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state =>
    selectStoredValue(state, name),
  ) as Value | undefined;
  const setValue = useCallback(
    (value: Value | null) => dispatch(storedValueChanged({name, value})),
    [dispatch, name],
  );

  return [storedValue ?? null, setValue];
};
