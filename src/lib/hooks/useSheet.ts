import {type RefObject, useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {ActionSheetRef} from 'react-native-actions-sheet';

// iOS ignores a request to present a picker or another sheet while it is removing this one's modal.
const MODAL_REMOVAL_MS = 60;

export interface SheetController {
  isOpen: boolean;
  /** Slides the sheet away, then calls `onClosed`. */
  close: (onClosed?: () => void) => void;
  /** For `<Sheet>` only. */
  ref: RefObject<ActionSheetRef | null>;
  /** For `<Sheet>` only. */
  handleClose: () => void;
}

export interface PayloadSheetController<Payload> extends SheetController {
  open: (payload: Payload) => void;
  /** The argument of `open`, while the sheet is open. */
  payload: Payload | undefined;
}

/** Holds the state of one `<Sheet>`. `open` and `close` keep their identity between renders. */
export const useSheet = <Payload = void>(): PayloadSheetController<Payload> => {
  const ref = useRef<ActionSheetRef>(null);
  const onClosedRef = useRef<() => void>(undefined);
  const [request, setRequest] = useState<{payload: Payload} | null>(null);

  const open = useCallback((payload: Payload) => {
    Keyboard.dismiss();
    onClosedRef.current = undefined;
    setRequest({payload});
  }, []);

  const close = useCallback((onClosed?: () => void) => {
    onClosedRef.current = onClosed;
    ref.current?.hide();
  }, []);

  const handleClose = useCallback(() => setRequest(null), []);

  useEffect(() => {
    if (request === null && onClosedRef.current) {
      setTimeout(onClosedRef.current, MODAL_REMOVAL_MS);
      onClosedRef.current = undefined;
    }
  }, [request]);

  return {
    isOpen: request !== null,
    payload: request?.payload,
    open,
    close,
    ref,
    handleClose,
  };
};
