import { MINUTE_MS } from '../time/durations';

const MIN_INTERSTITIAL_INTERVAL_MS = 5 * MINUTE_MS;

export function isInterstitialAllowed(lastShownAtMs: number | null, nowMs: number): boolean {
  // The difference is absolute, so that setting the clock back does not suspend interstitials.
  return lastShownAtMs === null || Math.abs(nowMs - lastShownAtMs) >= MIN_INTERSTITIAL_INTERVAL_MS;
}
