import type { EntitlementGateway } from '../../core/ads/entitlementGateway';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';
import type { AppThunk } from '../types';
import { selectEntitlementStatus } from './entitlementSlice';
import { saveEntitlement } from './entitlementThunks';
import {
  type BillingOperation,
  type BillingOutcome,
  offerChanged,
  operationFinished,
  operationStarted,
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
function runOperation(
  operation: BillingOperation,
  sendRequest: () => Promise<BillingOutcome>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectActiveOperation(getState()) !== null) {
      return;
    }
    dispatch(operationStarted(operation));
    const outcome = await sendRequest().catch((): BillingOutcome => 'unreachable');
    dispatch(operationFinished(outcome));
  };
}

export function purchaseAdRemoval(gateway: EntitlementGateway, productId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    async function requestPurchase(): Promise<BillingOutcome> {
      const result = await gateway.purchase(productId);
      if (result.status === 'purchased') {
        dispatch(saveEntitlement(result.entitlement));
      }
      return result.status;
    }
    return dispatch(runOperation('purchase', requestPurchase));
  };
}

export function restorePurchase(gateway: EntitlementGateway): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    async function requestRestore(): Promise<BillingOutcome> {
      dispatch(saveEntitlement(await gateway.restore()));
      return selectEntitlementStatus(getState()) === 'active' ? 'restored' : 'nothingToRestore';
    }
    return dispatch(runOperation('restore', requestRestore));
  };
}
