import { clampValue } from '../../../core/arithmetic';
import { DAY_MS, floorToInterval, MINUTE_MS } from '../../../core/time/durations';
import { getStartOfDayMs } from '../../../core/time/singaporeTime';

// One point of a chart is about 4.5 minutes.
const DRAG_STEP_MS = 5 * MINUTE_MS;
const EVENT_SNAP_DISTANCE_MS = 8 * MINUTE_MS;

/** Limits `timeMs` to 00:00 to 23:59 on `date`. */
export function clampTimeToDate(timeMs: number, date: string): number {
  const startMs = getStartOfDayMs(date);
  return clampValue(timeMs, startMs, startMs + DAY_MS - MINUTE_MS);
}

/** Returns the time at `widthFraction` of a chart: a nearby event's, or else the nearest DRAG_STEP_MS. */
export function snapDraggedTime(
  date: string,
  widthFraction: number,
  eventTimesMs: readonly number[],
): number {
  const timeMs = getStartOfDayMs(date) + widthFraction * DAY_MS;
  const nearbyEventMs = eventTimesMs.find((eventMs) => Math.abs(eventMs - timeMs) <= EVENT_SNAP_DISTANCE_MS);
  return nearbyEventMs ?? clampTimeToDate(floorToInterval(timeMs + DRAG_STEP_MS / 2, DRAG_STEP_MS), date);
}
