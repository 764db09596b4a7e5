import type { EntitlementGateway } from '../../core/ads/entitlementGateway';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';
import { showWarning, toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { selectEntitlementStatus } from './entitlementSlice';
import { saveEntitlement } from './entitlementThunks';
import {
  type BillingOperation,
  offerChanged,
  operationFinished,
  operationStarted,
  purchaseDeferred,
  selectActiveOperation,
  selectOffer,
} from './purchaseSlice';

/** Requests the price, unless this launch already has it. */
export function loadOffer(gateway: EntitlementGateway): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isLoaded = (): boolean => selectOffer(getState()).status === 'loaded';
    if (isLoaded()) {
      return;
    }
    dispatch(offerChanged({ status: 'loading' }));
    try {
      const [product] = await applyTimeout(gateway.getProducts(), REQUEST_TIMEOUT_MS);
      dispatch(offerChanged(product ? { status: 'loaded', product } : { status: 'unlisted' }));
    } catch {
      // A later request may have succeeded while this one timed out.
      if (!isLoaded()) {
        dispatch(offerChanged({ status: 'unreachable' }));
      }
    }
  };
}

/** Runs one operation at a time. It has no timeout, because the app store's sheets wait for the user. */
function runOperation(operation: BillingOperation, task: () => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectActiveOperation(getState()) !== null) {
      return;
    }
    dispatch(operationStarted(operation));
    await task().catch(() =>
      dispatch(showWarning("Can't reach the store. Check your connection and try again.")),
    );
    dispatch(operationFinished());
  };
}

export function purchaseAdRemoval(gateway: EntitlementGateway, productId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    async function requestPurchase(): Promise<void> {
      const result = await gateway.purchase(productId);
      if (result.status === 'purchased') {
        dispatch(saveEntitlement(result.entitlement));
        dispatch(toastShown({ message: 'Ads removed', tone: 'success' }));
      } else if (result.status === 'pending') {
        dispatch(purchaseDeferred());
      } else if (result.status === 'failed') {
        dispatch(showWarning("The purchase didn't go through. Check your payment method and try again."));
      }
    }
    return dispatch(runOperation('purchase', requestPurchase));
  };
}

export function restorePurchase(gateway: EntitlementGateway): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    async function requestRestore(): Promise<void> {
      dispatch(saveEntitlement(await gateway.restore()));
      dispatch(
        selectEntitlementStatus(getState()) === 'active'
          ? toastShown({ message: 'Purchase restored', tone: 'success' })
          : showWarning('Nothing to restore. This store account has no active purchase.'),
      );
    }
    return dispatch(runOperation('restore', requestRestore));
  };
}
