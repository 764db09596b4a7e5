import type { Recording } from './loadRecording';

/** Includes both ends. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns undefined when `timestamps` is empty. */
export function findTimeRange(timestamps: string[]): TimeRange | undefined {
  const timesMs = timestamps.map(Date.parse).sort((first, second) => first - second);
  const startMs = timesMs.at(0);
  const endMs = timesMs.at(-1);
  return startMs === undefined || endMs === undefined ? undefined : { startMs, endMs };
}

export function listObservationTimestamps({ radar, readings, regions }: Recording): string[] {
  return [...radar.map(({ time }) => time), ...[...readings, ...regions].map(({ timestamp }) => timestamp)];
}
