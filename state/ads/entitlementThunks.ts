import { entitlementSchema, getEntitlementStatus } from '../../core/ads/entitlement';
import type { EntitlementGateway, EntitlementResponse } from '../../core/ads/entitlementGateway';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import { applyTimeout } from '../async/applyTimeout';
import type { AppThunk } from '../types';
import { entitlementEvaluated, entitlementReceived, selectEntitlement } from './entitlementSlice';

export function evaluateEntitlement(): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(entitlementEvaluated(getEntitlementStatus(selectEntitlement(getState()), clock.getNowMs())));
  };
}

/** Throws on a malformed `response`, which would make all user data unreadable if it were stored. */
export function saveEntitlement(response: EntitlementResponse): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const lastVerified = formatTimestamp(clock.getNowMs());
    dispatch(entitlementReceived(entitlementSchema.parse({ ...response, lastVerified })));
    dispatch(evaluateEntitlement());
  };
}

/** Applies the app store's answer. Without one, the stored entitlement decides. */
export function checkEntitlement(gateway: EntitlementGateway): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entitlementBeforeRequest = selectEntitlement(getState());
    try {
      const response = await applyTimeout(gateway.getEntitlement(), REQUEST_TIMEOUT_MS);
      // A purchase or restore that finished during the request is newer than `response`.
      if (selectEntitlement(getState()) === entitlementBeforeRequest) {
        dispatch(saveEntitlement(response));
      }
    } catch {
      dispatch(evaluateEntitlement());
    }
  };
}
