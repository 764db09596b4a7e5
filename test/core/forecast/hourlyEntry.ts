import { HOUR_MS } from '../../../core/time/durations';
import type { HourlyForecast } from '../../../core/weather/schemas';
import { createHourlyForecast, NOON_MS } from '../../factories/weather';

/** Creates a cache entry with a record an hour from `startMs`, its fetch time. A null leaves a gap. */
export function createHourlyEntry(hours: (Partial<HourlyForecast> | null)[], startMs = NOON_MS) {
  const data = hours.flatMap((overrides, hourIndex) =>
    overrides === null ? [] : createHourlyForecast(startMs + hourIndex * HOUR_MS, overrides),
  );
  return { data, fetchedAtMs: startMs };
}
