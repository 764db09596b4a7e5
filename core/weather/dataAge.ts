import { DAY_MS, HOUR_MS } from '../time/durations';

const STALE_AGE_MS = HOUR_MS;
export const EXPIRED_AGE_MS = DAY_MS;

/** Stale data is drawn greyed out. Expired data is not drawn. */
type Freshness = 'fresh' | 'stale' | 'expired';

/** `dataTimeMs` is an observation's own timestamp, or a forecast's fetch time. */
export function getFreshness(dataTimeMs: number, nowMs: number): Freshness {
  const ageMs = nowMs - dataTimeMs;
  if (ageMs > EXPIRED_AGE_MS) {
    return 'expired';
  }
  return ageMs > STALE_AGE_MS ? 'stale' : 'fresh';
}
