import type { Bounds } from '../../core/geography/coordinate';
import { HOUR_MS } from '../../core/time/durations';
import {
  type DailyForecast,
  type HotspotCount,
  type HourlyForecast,
  type NowcastArea,
  type RegionIndex,
  type StationLayerKey,
  stationLayerKeySchema,
  type StationReading,
  type UvReading,
} from '../../core/weather/schemas';

/** A hotspot count is published at 18:00 on its date. */
export const HOTSPOT_PUBLICATION_DELAY_MS = 18 * HOUR_MS;

export interface SourceRadarFrame {
  timeMs: number;
  bounds: Bounds;
  /** Distinguishes images that share `timeMs`, because the server downloads each image URL once. */
  imageName: string;
  loadImage(): Promise<Buffer>;
}

/** Returns what a source publishes at `nowMs`. */
export type FeedSource<Payload> = (nowMs: number) => Payload;

export interface FeedSources extends Record<StationLayerKey, FeedSource<StationReading[]>> {
  regions: FeedSource<RegionIndex[]>;
  /** Oldest first. */
  radar: FeedSource<SourceRadarFrame[]>;
  nowcast: FeedSource<NowcastArea[]>;
  daily: FeedSource<DailyForecast[]>;
  hourly: FeedSource<HourlyForecast[]>;
  /** Undefined before a recording's first count. */
  hotspots: FeedSource<HotspotCount | undefined>;
  uv: FeedSource<UvReading>;
}

export const FEED_SOURCE_KEYS = [
  ...stationLayerKeySchema.options,
  'regions',
  'radar',
  'nowcast',
  'daily',
  'hourly',
  'hotspots',
  'uv',
] as const;
export type FeedSourceKey = keyof FeedSources;

export function createLayerSources(
  listReadings: (layer: StationLayerKey, nowMs: number) => StationReading[],
): Pick<FeedSources, StationLayerKey> {
  return {
    visibility: (nowMs) => listReadings('visibility', nowMs),
    wind: (nowMs) => listReadings('wind', nowMs),
    humidity: (nowMs) => listReadings('humidity', nowMs),
    rainfall: (nowMs) => listReadings('rainfall', nowMs),
    temperature: (nowMs) => listReadings('temperature', nowMs),
  };
}
