import {useEffect, useRef} from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 280;

/** Returns a press handler. It calls `onSingleTap` only once no second tap can follow. */
export const useDoubleTap = (
  onSingleTap: () => void,
  onDoubleTap: () => void,
): (() => void) => {
  const tapCountRef = useRef(0);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return () => {
    tapCountRef.current += 1;
    if (tapCountRef.current === 2) {
      onDoubleTap();
    }

    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      if (tapCountRef.current === 1) {
        onSingleTap();
      }
      tapCountRef.current = 0;
    }, DOUBLE_TAP_TIMEOUT_MS);
  };
};
