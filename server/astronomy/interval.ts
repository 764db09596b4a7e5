import { clampValue } from '../../core/arithmetic';
import type { Period } from '../../core/astronomy/astroDay';
import { DAY_MS } from '../../core/time/durations';
import { formatTimestamp, getStartOfDayMs } from '../../core/time/singaporeTime';

/** Includes `startMs` and excludes `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function getDateInterval(firstDate: string, dayCount = 1): Interval {
  const startMs = getStartOfDayMs(firstDate);
  return { startMs, endMs: startMs + dayCount * DAY_MS };
}

export function getDurationMs({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

export function isInInterval(timeMs: number, { startMs, endMs }: Interval): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function clampToInterval(timeMs: number, { startMs, endMs }: Interval): number {
  return clampValue(timeMs, startMs, endMs);
}

/** Returns null when the intervals do not overlap. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

export function formatInterval({ startMs, endMs }: Interval): Period {
  return { start: formatTimestamp(startMs), end: formatTimestamp(endMs) };
}
