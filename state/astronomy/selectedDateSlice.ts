import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

/** The date that Weather Today and the astronomy screens share. Null follows today across midnight. */
export const selectedDateSlice = createSlice({
  name: 'selectedDate',
  initialState: (): string | null => null,
  reducers: {
    dateSelected: (_date, action: PayloadAction<string | null>) => action.payload,
  },
});

export const { dateSelected } = selectedDateSlice.actions;

export const selectSelectedDate = (state: RootState): string | null => state.selectedDate;
