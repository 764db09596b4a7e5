import { isAnyOf } from '@reduxjs/toolkit';
import { getAdFreeEndMs, GRACE_PERIOD_MS } from '../../core/ads/entitlement';
import { SECOND_MS } from '../../core/time/durations';
import { createSerialTask } from '../async/createSerialTask';
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  connectionRestored,
  selectIsInForeground,
} from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import type { StoreContext } from '../types';
import { entitlementEvaluated, selectEntitlement, selectEntitlementStatus } from './entitlementSlice';
import { checkEntitlement, evaluateEntitlement } from './entitlementThunks';
import { operationFinished, selectIsPurchasePending } from './purchaseSlice';

const PENDING_PURCHASE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Returns undefined when time alone cannot change the entitlement's status. */
function getNextCheckDelayMs(state: RootState, nowMs: number): number | undefined {
  const entitlement = selectEntitlement(state);
  if (entitlement !== null && selectEntitlementStatus(state) === 'active') {
    // The upper bound keeps the delay within setTimeout's range after the clock is set back.
    return Math.min(getAdFreeEndMs(entitlement) - nowMs, GRACE_PERIOD_MS);
  }
  return selectIsPurchasePending(state) ? PENDING_PURCHASE_POLL_INTERVAL_MS : undefined;
}

/** Checks with the app store at launch, on foreground, on reconnection and when the status is due to change. */
export function startEntitlementChecks({ services, dispatch, getState, startListening }: StoreContext): void {
  const { entitlements, clock } = services;
  if (entitlements === undefined) {
    dispatch(evaluateEntitlement());
    return;
  }
  const requestCheck = createSerialTask(() => dispatch(checkEntitlement(entitlements)));

  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded, connectionRestored),
    effect: requestCheck,
  });

  startListening({
    matcher: isAnyOf(entitlementEvaluated, operationFinished, appBackgrounded),
    async effect(_action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      const delayMs = getNextCheckDelayMs(getState(), clock.getNowMs());
      if (delayMs !== undefined && selectIsInForeground(getState())) {
        await delay(delayMs);
        await requestCheck();
      }
    },
  });
}
