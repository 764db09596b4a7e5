import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Product, PurchaseResult } from '../../core/ads/entitlementGateway';
import type { RootState } from '../rootReducer';
import { entitlementEvaluated } from './entitlementSlice';

/** `unlisted` means that the app store answered without a product. */
type Offer = { status: 'loaded'; product: Product } | { status: 'loading' | 'unlisted' | 'unreachable' };

export type BillingOperation = 'purchase' | 'restore';
export type BillingOutcome = PurchaseResult['status'] | 'restored' | 'nothingToRestore' | 'unreachable';

interface PurchaseState {
  offer: Offer;
  activeOperation: BillingOperation | null;
  outcome: BillingOutcome | null;
  /** Unlike a `pending` outcome, it outlasts later operations and the screen. */
  isPending: boolean;
}

const initialState: PurchaseState = {
  offer: { status: 'loading' },
  activeOperation: null,
  outcome: null,
  isPending: false,
};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    offerChanged(state, action: PayloadAction<Offer>) {
      state.offer = action.payload;
    },
    operationStarted(state, action: PayloadAction<BillingOperation>) {
      state.activeOperation = action.payload;
      state.outcome = null;
    },
    operationFinished(state, action: PayloadAction<BillingOutcome>) {
      state.activeOperation = null;
      state.outcome = action.payload;
      state.isPending ||= action.payload === 'pending';
    },
    outcomeDismissed(state) {
      state.outcome = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(entitlementEvaluated, (state, action) => {
      if (action.payload === 'active') {
        state.outcome = null;
        state.isPending = false;
      }
    });
  },
});

export const { offerChanged, operationStarted, operationFinished, outcomeDismissed } = purchaseSlice.actions;

export const selectOffer = (state: RootState): Offer => state.purchase.offer;
export const selectActiveOperation = (state: RootState): BillingOperation | null =>
  state.purchase.activeOperation;
export const selectBillingOutcome = (state: RootState): BillingOutcome | null => state.purchase.outcome;
export const selectIsPurchasePending = (state: RootState): boolean => state.purchase.isPending;
