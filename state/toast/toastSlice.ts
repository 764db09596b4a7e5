import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export interface Toast {
  message: string;
  tone: 'success' | 'warning';
  /** Adds an Undo button that dispatches this action. */
  undoAction?: UnknownAction;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: (): Toast | null => null,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => action.payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export function showWarning(message: string): PayloadAction<Toast> {
  return toastShown({ message, tone: 'warning' });
}

export const selectToast = (state: RootState): Toast | null => state.toast;
