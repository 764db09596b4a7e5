import { MINUTE_MS } from '../../../core/time/durations';
import type { MotionVector } from '../../../core/weather/schemas';
import type { StoredRadarFrame } from '../../../state/radar/radarSlots';

const DELAYED_AGE_MS = 20 * MINUTE_MS;

export interface RadarSummary {
  text: string;
  isWarning: boolean;
}

/** Returns the words beside the radar time. They keep a dry radar from looking like a broken one. */
export function summarizeRadar(
  displayedFrame: StoredRadarFrame,
  newestTimeMs: number,
  nowMs: number,
): RadarSummary {
  if (nowMs - newestTimeMs > DELAYED_AGE_MS) {
    return { text: 'Radar delayed', isWarning: true };
  }
  if (!displayedFrame.hasRain) {
    return { text: 'No rain', isWarning: false };
  }
  const ageMinutes = Math.floor((nowMs - displayedFrame.timeMs) / MINUTE_MS);
  return { text: ageMinutes < 1 ? 'Just now' : `${ageMinutes} min ago`, isWarning: false };
}

export function describeShadow({ dx, dy }: MotionVector): string {
  return dx === 0 && dy === 0
    ? 'No shadow: the wind is calm or not reported.'
    : 'Shadow: 10 min at ground wind speed. Storms can be faster.';
}
