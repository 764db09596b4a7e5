import { z } from 'zod';
import { boundsSchema, coordinateSchema } from '../geography/coordinate';
import { dateSchema, timestampSchema } from '../time/schemas';

/** The map layers, in display order. */
export const layerKeySchema = z.enum([
  'psi',
  'pm25',
  'visibility',
  'wind',
  'humidity',
  'rainfall',
  'temperature',
]);
export type LayerKey = z.infer<typeof layerKeySchema>;

/** The layers that stations measure. `psi` and `pm25` are derived from regions. */
export const stationLayerKeySchema = layerKeySchema.exclude(['psi', 'pm25']);
export type StationLayerKey = z.infer<typeof stationLayerKeySchema>;

const directionDegreesSchema = z.number().min(0).max(360);

export const stationReadingSchema = z.object({
  stationId: z.string().min(1),
  name: z.string().min(1),
  ...coordinateSchema.shape,
  layer: layerKeySchema,
  value: z.number().nullable(),
  unit: z.string(),
  timestamp: timestampSchema,
  /** Wind layer only: the direction that the wind comes from. */
  windDirectionDegrees: directionDegreesSchema.nullish(),
});
export type StationReading = z.infer<typeof stationReadingSchema>;

export const regionKeySchema = z.enum(['north', 'south', 'east', 'west', 'central']);
export type RegionKey = z.infer<typeof regionKeySchema>;

export const regionIndexSchema = z.object({
  region: regionKeySchema,
  psi24h: z.number().nonnegative(),
  psi1h: z.number().nonnegative().nullable(),
  /** In µg/m³. */
  pm25_1h: z.number().nonnegative(),
  timestamp: timestampSchema,
});
export type RegionIndex = z.infer<typeof regionIndexSchema>;

/** Displacement in metres per 10 minutes: `dx` east, `dy` north. */
const motionVectorSchema = z.object({ dx: z.number(), dy: z.number() });
export type MotionVector = z.infer<typeof motionVectorSchema>;

export const radarFrameSchema = z.object({
  time: timestampSchema,
  /** An immutable path on the API's origin. Its last segment is unique to the image's content. */
  imageUri: z.string().min(1),
  bounds: boundsSchema,
  motionVector: motionVectorSchema,
  /** False when the image is fully transparent. */
  hasRain: z.boolean(),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

export const nowcastAreaSchema = z.object({
  area: z.string().min(1),
  ...coordinateSchema.shape,
  forecast: z.string().min(1),
  validFrom: timestampSchema,
  validTo: timestampSchema,
});
export type NowcastArea = z.infer<typeof nowcastAreaSchema>;

export const dailyForecastSchema = z.object({
  date: dateSchema,
  tMin: z.number(),
  tMax: z.number(),
  /** In percent. */
  rainProb: z.number().min(0).max(100),
  uvMax: z.number().nonnegative(),
  /** A WMO weather code. */
  code: z.int(),
});
export type DailyForecast = z.infer<typeof dailyForecastSchema>;

export const hourlyForecastSchema = z.object({
  time: timestampSchema,
  temp: z.number(),
  /** In mm. */
  rain: z.number().nonnegative(),
  /** In km/h. */
  windSpeed: z.number().nonnegative(),
  /** The direction that the wind comes from. */
  windDir: directionDegreesSchema,
  /** A WMO weather code. */
  code: z.int(),
});
export type HourlyForecast = z.infer<typeof hourlyForecastSchema>;

export const uvReadingSchema = z.object({ value: z.number().nonnegative(), timestamp: timestampSchema });
export type UvReading = z.infer<typeof uvReadingSchema>;

export const hotspotCountSchema = z.object({
  date: dateSchema,
  region: z.literal('Sumatra'),
  count: z.int().nonnegative(),
});
export type HotspotCount = z.infer<typeof hotspotCountSchema>;
