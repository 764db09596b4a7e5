import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';
import { DAY_MS, HOUR_MS } from './durations';

dayjs.extend(utcPlugin);

// Singapore has no daylight saving time, so a fixed offset is exact and needs no time zone database.
const UTC_OFFSET_MS = 8 * HOUR_MS;
const UTC_OFFSET_TEXT = '+08:00';

function getWallClock(timeMs: number): Dayjs {
  return dayjs.utc(timeMs + UTC_OFFSET_MS);
}

/** Formats `timeMs` in Singapore time with a Day.js `pattern`. */
export function formatSingaporeTime(timeMs: number, pattern: string): string {
  return getWallClock(timeMs).format(pattern);
}

/** Formats `date` with a Day.js `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return formatSingaporeTime(getStartOfDayMs(date), pattern);
}

/** Returns "16:35". Seconds are truncated. */
export function formatTimeOfDay(timeMs: number): string {
  return formatSingaporeTime(timeMs, 'HH:mm');
}

/** Returns "18 Jan". */
export function formatDayAndMonth(timeMs: number): string {
  return formatSingaporeTime(timeMs, 'D MMM');
}

/** Returns "Mon 18 Jan". */
export function formatShortDate(timeMs: number): string {
  return formatSingaporeTime(timeMs, 'ddd D MMM');
}

/** Returns "2027-01-18T16:35:00+08:00". */
export function formatTimestamp(timeMs: number): string {
  return formatSingaporeTime(timeMs, 'YYYY-MM-DDTHH:mm:ss') + UTC_OFFSET_TEXT;
}

/** Returns the Singapore date that contains `timeMs`, as "2027-01-18". */
export function getSingaporeDate(timeMs: number): string {
  return formatSingaporeTime(timeMs, 'YYYY-MM-DD');
}

/** Returns the time of Singapore midnight at the start of `date`. */
export function getStartOfDayMs(date: string): number {
  return Date.parse(`${date}T00:00:00${UTC_OFFSET_TEXT}`);
}

export function addDays(date: string, dayCount: number): string {
  return getSingaporeDate(getStartOfDayMs(date) + dayCount * DAY_MS);
}

/** Returns the whole minutes since Singapore midnight, from 0 to 1439. */
export function getMinuteOfDay(timeMs: number): number {
  const wallClock = getWallClock(timeMs);
  return wallClock.hour() * 60 + wallClock.minute();
}
