import { z } from 'zod';
import {
  dailyForecastSchema,
  hotspotCountSchema,
  hourlyForecastSchema,
  nowcastAreaSchema,
  radarFrameSchema,
  regionIndexSchema,
  stationReadingSchema,
  uvReadingSchema,
} from './schemas';

export interface CacheEntry<Data> {
  data: Data;
  fetchedAtMs: number;
}

function createEntrySchema<Data>(dataSchema: z.ZodType<Data>): z.ZodType<CacheEntry<Data>> {
  return z.object({ data: dataSchema, fetchedAtMs: z.number() });
}

const readingsEntrySchema = createEntrySchema(z.array(stationReadingSchema));

/** The last successful response of each weather source. */
export const weatherCacheSchema = z
  .object({
    radar: createEntrySchema(z.array(radarFrameSchema)),
    temperature: readingsEntrySchema,
    rainfall: readingsEntrySchema,
    humidity: readingsEntrySchema,
    wind: readingsEntrySchema,
    visibility: readingsEntrySchema,
    regions: createEntrySchema(z.array(regionIndexSchema)),
    uv: createEntrySchema(uvReadingSchema),
    hotspots: createEntrySchema(hotspotCountSchema),
    nowcast: createEntrySchema(z.array(nowcastAreaSchema)),
    hourlyForecast: createEntrySchema(z.array(hourlyForecastSchema)),
    dailyForecast: createEntrySchema(z.array(dailyForecastSchema)),
  })
  .partial();
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
export type WeatherSourceKey = keyof WeatherCache;

export const WEATHER_SOURCE_KEYS: readonly WeatherSourceKey[] = weatherCacheSchema.keyof().options;

export const WEATHER_SOURCE_PATHS: Record<WeatherSourceKey, string> = {
  radar: '/v1/radar',
  temperature: '/v1/layers/temperature',
  rainfall: '/v1/layers/rainfall',
  humidity: '/v1/layers/humidity',
  wind: '/v1/layers/wind',
  visibility: '/v1/layers/visibility',
  regions: '/v1/regions',
  uv: '/v1/uv',
  hotspots: '/v1/hotspots',
  nowcast: '/v1/nowcast',
  hourlyForecast: '/v1/forecast/hourly',
  dailyForecast: '/v1/forecast/daily',
};
