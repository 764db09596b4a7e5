import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Product } from '../../core/ads/entitlementGateway';
import type { RootState } from '../rootReducer';
import { entitlementEvaluated } from './entitlementSlice';

/** `unlisted` means that the app store answered without a product. */
export type Offer =
  { status: 'loaded'; product: Product } | { status: 'loading' | 'unlisted' | 'unreachable' };

export type BillingOperation = 'purchase' | 'restore';

interface PurchaseState {
  offer: Offer;
  activeOperation: BillingOperation | null;
  isPending: boolean;
}

const initialState: PurchaseState = { offer: { status: 'loading' }, activeOperation: null, isPending: false };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    offerChanged(state, action: PayloadAction<Offer>) {
      state.offer = action.payload;
    },
    operationStarted(state, action: PayloadAction<BillingOperation>) {
      state.activeOperation = action.payload;
    },
    operationFinished(state) {
      state.activeOperation = null;
    },
    purchaseDeferred(state) {
      state.isPending = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(entitlementEvaluated, (state, action) => {
      if (action.payload === 'active') {
        state.isPending = false;
      }
    });
  },
});

export const { offerChanged, operationStarted, operationFinished, purchaseDeferred } = purchaseSlice.actions;

export const selectOffer = (state: RootState): Offer => state.purchase.offer;
export const selectActiveOperation = (state: RootState): BillingOperation | null =>
  state.purchase.activeOperation;
export const selectIsPurchasePending = (state: RootState): boolean => state.purchase.isPending;
