import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ToastState {
  toast: {message: string} | null;
}

const initialState: ToastState = {toast: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, {payload: message}: PayloadAction<string>) => {
      state.toast = {message};
    },
    toastDismissed: () => initialState,
  },
  selectors: {
    selectToast: state => state.toast,
  },
});

export const {toastDismissed, toastShown} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
