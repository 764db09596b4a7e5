import { floorToInterval, MINUTE_MS } from '../time/durations';
import { formatTimeOfDay, getMinuteOfDay, getSingaporeDate } from '../time/singaporeTime';

/** Rounds `timestamp` to the nearest minute of its own date, so 23:59:35 gives 23:59. */
export function roundEventTimeMs(timestamp: string): number {
  const timeMs = Date.parse(timestamp);
  const nearestMinuteMs = floorToInterval(timeMs + MINUTE_MS / 2, MINUTE_MS);
  const isNextMidnight = nearestMinuteMs > timeMs && getMinuteOfDay(nearestMinuteMs) === 0;
  return isNextMidnight ? nearestMinuteMs - MINUTE_MS : nearestMinuteMs;
}

export function getEventDate(timestamp: string): string {
  return getSingaporeDate(Date.parse(timestamp));
}

/** Returns "19:17" for 19:16:40. */
export function formatEventTime(timestamp: string): string {
  return formatTimeOfDay(roundEventTimeMs(timestamp));
}

/** Returns the difference between the displayed event time and the displayed clock time at `timeMs`. */
export function getMinutesUntil(timestamp: string, timeMs: number): number {
  return (roundEventTimeMs(timestamp) - floorToInterval(timeMs, MINUTE_MS)) / MINUTE_MS;
}

/** Returns the difference between two displayed event times. */
export function getMinutesBetween(startTimestamp: string, endTimestamp: string): number {
  return getMinutesUntil(endTimestamp, roundEventTimeMs(startTimestamp));
}

/** True until the clock shows the event's displayed time. */
export function isUpcoming(timestamp: string, timeMs: number): boolean {
  return getMinutesUntil(timestamp, timeMs) > 0;
}
