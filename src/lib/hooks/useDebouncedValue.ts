import debounce from 'lodash/debounce';
import {useEffect, useMemo, useState} from 'react';

const TYPING_DEBOUNCE_MS = 300;

/** Debounces a memoized `callback` until typing stops. Unmounting cancels a waiting call. */
export const useDebouncedCallback = <Value>(
  callback: (value: Value) => void,
) => {
  const debouncedCallback = useMemo(
    () => debounce(callback, TYPING_DEBOUNCE_MS),
    [callback],
  );
  useEffect(() => debouncedCallback.cancel, [debouncedCallback]);
  return debouncedCallback;
};

/** Returns `value` as it was when typing last stopped. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useDebouncedCallback<Value>(setDebouncedValue);

  useEffect(() => {
    if (value !== debouncedValue) {
      scheduleUpdate(value);
    }
    return scheduleUpdate.cancel;
  }, [debouncedValue, scheduleUpdate, value]);

  return debouncedValue;
};
