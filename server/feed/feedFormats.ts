import { z } from 'zod';
import { floorToInterval } from '../../core/time/durations';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { RADAR_FRAME_INTERVAL_MS } from '../../core/weather/radarScale';
import {
  type DailyForecast,
  dailyForecastSchema,
  type HotspotCount,
  hotspotCountSchema,
  type HourlyForecast,
  hourlyForecastSchema,
  type NowcastArea,
  nowcastAreaSchema,
  radarFrameSchema,
  type RegionIndex,
  regionIndexSchema,
  type StationLayerKey,
  type StationReading,
  stationReadingSchema,
  type UvReading,
  uvReadingSchema,
} from '../../core/weather/schemas';

/** Describes the records of one feed route. */
export interface FeedFormat<FeedRecord> {
  path: string;
  schema: z.ZodType<FeedRecord>;
  /** Of the records that share a key, only the latest is kept. */
  getKey(record: FeedRecord): string | number;
  /** Absent for forecasts, which age from their fetch time. */
  getObservationTimeMs?(record: FeedRecord): number;
}

function parseTimestampMs({ timestamp }: { timestamp: string }): number {
  return Date.parse(timestamp);
}

export function createLayerFormat(layer: StationLayerKey): FeedFormat<StationReading> {
  return {
    path: `/v1/layers/${layer}`,
    // No layer is ever negative in Singapore, so a negative value is a sensor's error code.
    schema: stationReadingSchema.extend({
      layer: z.literal(layer),
      value: z.number().nonnegative().nullable(),
    }),
    getKey: ({ stationId }) => stationId,
    getObservationTimeMs: parseTimestampMs,
  };
}

export const REGIONS_FORMAT: FeedFormat<RegionIndex> = {
  path: '/v1/regions',
  schema: regionIndexSchema,
  getKey: ({ region }) => region,
  getObservationTimeMs: parseTimestampMs,
};

const feedRadarFrameSchema = radarFrameSchema.pick({ time: true, imageUri: true, bounds: true });
export type FeedRadarFrame = z.infer<typeof feedRadarFrameSchema>;

export function getRadarSlotMs({ time }: FeedRadarFrame): number {
  return floorToInterval(Date.parse(time), RADAR_FRAME_INTERVAL_MS);
}

export const RADAR_FORMAT: FeedFormat<FeedRadarFrame> = {
  path: '/v1/radar',
  schema: feedRadarFrameSchema,
  getKey: getRadarSlotMs,
  getObservationTimeMs: ({ time }) => Date.parse(time),
};

export const NOWCAST_FORMAT: FeedFormat<NowcastArea> = {
  path: '/v1/nowcast',
  schema: nowcastAreaSchema,
  getKey: ({ area }) => area,
};

export const DAILY_FORECAST_FORMAT: FeedFormat<DailyForecast> = {
  path: '/v1/forecast/daily',
  schema: dailyForecastSchema,
  getKey: ({ date }) => date,
};

export const HOURLY_FORECAST_FORMAT: FeedFormat<HourlyForecast> = {
  path: '/v1/forecast/hourly',
  schema: hourlyForecastSchema,
  getKey: ({ time }) => Date.parse(time),
};

export const HOTSPOTS_FORMAT: FeedFormat<HotspotCount> = {
  path: '/v1/hotspots',
  schema: hotspotCountSchema,
  getKey: ({ region }) => region,
  getObservationTimeMs: ({ date }) => getStartOfDayMs(date),
};

export const UV_FORMAT: FeedFormat<UvReading> = {
  path: '/v1/uv',
  schema: uvReadingSchema,
  getKey: () => 'uv',
  getObservationTimeMs: parseTimestampMs,
};
