import { formatTimestamp } from '../../../core/time/singaporeTime';
import { stationLayerKeySchema } from '../../../core/weather/schemas';
import type { FeedSources } from '../feedSources';
import { loadRecording, type Recording } from './loadRecording';
import { createRecordedSources } from './recordedSources';
import { shiftRecording } from './shiftRecording';
import { findTimeRange, listObservationTimestamps } from './timeRange';

export interface PlaybackOptions {
  directory: string;
  /** The recorded time to play from. Defaults to the midpoint, or the last source's start if later. */
  timeMs?: number;
}

function listSourceStartTimesMs({ radar, readings, regions, nowcast }: Recording): number[] {
  const timestampsBySource = [
    radar.map(({ time }) => time),
    regions.map(({ timestamp }) => timestamp),
    nowcast.map(({ validFrom }) => validFrom),
    ...stationLayerKeySchema.options.map((layer) =>
      readings.filter((reading) => reading.layer === layer).map(({ timestamp }) => timestamp),
    ),
  ];
  return timestampsBySource.flatMap((timestamps) => findTimeRange(timestamps)?.startMs ?? []);
}

/** Returns the sources of a recording that plays onward from `timeMs` at `nowMs`. */
export function loadPlaybackSources(
  { directory, timeMs }: PlaybackOptions,
  nowMs: number,
): Partial<FeedSources> {
  const recording = loadRecording(directory);
  const range = findTimeRange([
    ...listObservationTimestamps(recording),
    ...recording.nowcast.map(({ validFrom }) => validFrom),
    ...recording.hourly.map(({ time }) => time),
  ]);
  if (range === undefined) {
    throw new Error(
      `Recording directory "${directory}" has no record in radar.json, readings.json, regions.json, nowcast.json or hourly.json`,
    );
  }
  const { startMs, endMs } = range;
  const playbackStartMs = timeMs ?? Math.max((startMs + endMs) / 2, ...listSourceStartTimesMs(recording));
  if (playbackStartMs < startMs || playbackStartMs > endMs) {
    throw new Error(
      `FEED_RECORDING_TIME must be from ${formatTimestamp(startMs)} to ${formatTimestamp(endMs)}, ` +
        `received ${formatTimestamp(playbackStartMs)}`,
    );
  }
  return createRecordedSources(shiftRecording(recording, playbackStartMs, nowMs));
}
