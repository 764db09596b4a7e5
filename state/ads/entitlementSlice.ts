import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement, EntitlementStatus } from '../../core/ads/entitlement';
import type { RootState } from '../rootReducer';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: (): Entitlement | null => null,
  reducers: {
    entitlementReceived: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
});

/** The status at the end of the latest check with the app store. It is null until the launch check ends. */
export const entitlementStatusSlice = createSlice({
  name: 'entitlementStatus',
  initialState: (): EntitlementStatus | null => null,
  reducers: {
    entitlementEvaluated: (_state, action: PayloadAction<EntitlementStatus>) => action.payload,
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
export const { entitlementEvaluated } = entitlementStatusSlice.actions;

export const selectEntitlement = (state: RootState): Entitlement | null => state.userData.entitlement;
export const selectEntitlementStatus = (state: RootState): EntitlementStatus | null =>
  state.entitlementStatus;

/** No ad precedes the launch check, because the stored entitlement may predate a purchase or a renewal. */
export function selectAreAdsAllowed(state: RootState): boolean {
  const status = selectEntitlementStatus(state);
  return status !== null && status !== 'active';
}

/** Predicts the launch check from the stored entitlement, so that its result rarely changes the layout. */
export function selectAreAdsExpected(state: RootState): boolean {
  return selectAreAdsAllowed(state) || !selectEntitlement(state)?.adFree;
}
