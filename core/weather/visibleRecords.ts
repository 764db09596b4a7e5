import { getFreshness } from './dataAge';
import type { NowcastArea, StationReading } from './schemas';

export type MeasuredReading = StationReading & { value: number };

export function isUnexpired({ timestamp }: { timestamp: string }, nowMs: number): boolean {
  return getFreshness(Date.parse(timestamp), nowMs) !== 'expired';
}

/** Returns the readings that have a value and have not expired. */
export function getVisibleReadings(readings: readonly StationReading[], nowMs: number): MeasuredReading[] {
  return readings.filter(
    (reading): reading is MeasuredReading => reading.value !== null && isUnexpired(reading, nowMs),
  );
}

export function getValidNowcastAreas(areas: readonly NowcastArea[], nowMs: number): NowcastArea[] {
  return areas.filter(({ validTo }) => Date.parse(validTo) > nowMs);
}
