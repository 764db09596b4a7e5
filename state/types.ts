import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { StoreServices } from '../platform/services';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;

/** What a feature needs to attach its side effects to the store. */
export interface StoreContext {
  services: StoreServices;
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
}
