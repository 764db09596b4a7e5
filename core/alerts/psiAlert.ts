import { HOUR_MS } from '../time/durations';
import { type RegionIndex, regionKeySchema } from '../weather/schemas';
import type { AlertInput, AlertResult } from './cycle';
import { createPsiNotification } from './notifications';

export const PSI_ALERT_THRESHOLD = 90;
const MAX_PSI_AGE_MS = 2 * HOUR_MS;
const REPEAT_INTERVAL_MS = 6 * HOUR_MS;

export interface PsiAlertState {
  /** Null when the current haze episode has had no push. */
  lastSentAtMs: number | null;
}

export const INITIAL_PSI_ALERT_STATE: PsiAlertState = { lastSentAtMs: null };

interface PsiAlertInput extends AlertInput<PsiAlertState> {
  /** At most one record for each region. */
  regions: readonly RegionIndex[];
}

export function evaluatePsiAlert({
  regions,
  state,
  nowMs,
  isQuiet,
}: PsiAlertInput): AlertResult<PsiAlertState> {
  const usableRegions = regions.filter(({ timestamp }) => nowMs - Date.parse(timestamp) <= MAX_PSI_AGE_MS);
  const [highestRegion] = usableRegions.sort((first, second) => second.psi24h - first.psi24h);

  if (highestRegion === undefined || highestRegion.psi24h <= PSI_ALERT_THRESHOLD) {
    // A missing region may still be above the threshold.
    const hasEveryRegion = usableRegions.length === regionKeySchema.options.length;
    return { state: hasEveryRegion ? INITIAL_PSI_ALERT_STATE : state, notification: null };
  }
  const isDue = state.lastSentAtMs === null || nowMs - state.lastSentAtMs >= REPEAT_INTERVAL_MS;
  if (!isDue || isQuiet) {
    return { state, notification: null };
  }
  return { state: { lastSentAtMs: nowMs }, notification: createPsiNotification(highestRegion) };
}
