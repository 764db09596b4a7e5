import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { floorToInterval, HOUR_MS } from '../../../core/time/durations';
import { getStartOfDayMs } from '../../../core/time/singaporeTime';
import { RADAR_SLOT_COUNT } from '../../../core/weather/radarScale';
import { stationLayerKeySchema } from '../../../core/weather/schemas';
import { type FeedSource, type FeedSources, HOTSPOT_PUBLICATION_DELAY_MS } from '../feedSources';
import type { Recording } from './loadRecording';

/** Creates a source of the latest record of each key that is visible at the given time. */
function createLatestRecordsSource<Item>(
  records: Item[],
  keyField: keyof Item,
  getVisibleFromMs: (record: Item) => number,
): FeedSource<Item[]> {
  const timeline = records
    .map((record) => ({ record, visibleFromMs: getVisibleFromMs(record) }))
    .sort((first, second) => first.visibleFromMs - second.visibleFromMs);
  return (nowMs) => {
    const visibleEntries = timeline.filter(({ visibleFromMs }) => visibleFromMs <= nowMs);
    const latestRecordsByKey = new Map(visibleEntries.map(({ record }) => [record[keyField], record]));
    return [...latestRecordsByKey.values()];
  };
}

function getTimestampMs({ timestamp }: { timestamp: string }): number {
  return Date.parse(timestamp);
}

function createRadarSource({ directory, radar }: Recording): FeedSources['radar'] {
  const frames = radar.map(({ time, bounds, file }) => ({
    timeMs: Date.parse(time),
    bounds,
    imageName: 'recorded',
    loadImage: () => readFile(path.resolve(directory, file)),
  }));
  const listFrames = createLatestRecordsSource(frames, 'timeMs', ({ timeMs }) => timeMs);
  return (nowMs) => listFrames(nowMs).slice(-RADAR_SLOT_COUNT);
}

function createHotspotSource({ hotspots }: Recording): FeedSources['hotspots'] {
  const listCounts = createLatestRecordsSource(
    hotspots,
    'region',
    ({ date }) => getStartOfDayMs(date) + HOTSPOT_PUBLICATION_DELAY_MS,
  );
  return (nowMs) => listCounts(nowMs)[0];
}

/** Omits each source for which `recording` has no record. */
export function createRecordedSources(recording: Recording): Partial<FeedSources> {
  const { radar, readings, regions, nowcast, hourly, hotspots } = recording;
  const sources: Partial<FeedSources> = {};
  for (const layer of stationLayerKeySchema.options) {
    const layerReadings = readings.filter((reading) => reading.layer === layer);
    if (layerReadings.length > 0) {
      sources[layer] = createLatestRecordsSource(layerReadings, 'stationId', getTimestampMs);
    }
  }
  if (radar.length > 0) {
    sources.radar = createRadarSource(recording);
  }
  if (regions.length > 0) {
    sources.regions = createLatestRecordsSource(regions, 'region', getTimestampMs);
  }
  if (nowcast.length > 0) {
    sources.nowcast = createLatestRecordsSource(nowcast, 'area', ({ validFrom }) => Date.parse(validFrom));
  }
  if (hourly.length > 0) {
    sources.hourly = (nowMs) =>
      hourly.filter(({ time }) => Date.parse(time) >= floorToInterval(nowMs, HOUR_MS));
  }
  if (hotspots.length > 0) {
    sources.hotspots = createHotspotSource(recording);
  }
  return sources;
}
