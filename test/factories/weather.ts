import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import {
  type DailyForecast,
  type HourlyForecast,
  type NowcastArea,
  type RadarFrame,
  type RegionIndex,
  type RegionKey,
  regionKeySchema,
  type StationReading,
} from '../../core/weather/schemas';
import { RADAR_BOUNDS } from './coordinates';

/** Noon in Singapore on Monday 18 January 2027. Every factory's record is current at this time. */
export const NOON_MS = Date.parse('2027-01-18T12:00:00+08:00');

export function createReading(overrides: Partial<StationReading> = {}): StationReading {
  return {
    stationId: 'S07',
    name: 'Macritchie Reservoir',
    lat: 1.3418,
    lon: 103.8339,
    layer: 'rainfall',
    value: 0,
    unit: 'mm',
    timestamp: formatTimestamp(NOON_MS),
    ...overrides,
  };
}

/** Creates all five regions. One that `psiByRegion` omits has a 24-hour PSI of 54. */
export function createRegions(
  psiByRegion: Partial<Record<RegionKey, number>> = {},
  timeMs = NOON_MS,
): RegionIndex[] {
  return regionKeySchema.options.map((region) => ({
    region,
    psi24h: psiByRegion[region] ?? 54,
    psi1h: null,
    pm25_1h: 14,
    timestamp: formatTimestamp(timeMs),
  }));
}

export function createRadarFrame(timeMs = NOON_MS, overrides: Partial<RadarFrame> = {}): RadarFrame {
  return {
    time: formatTimestamp(timeMs),
    imageUri: `/v1/radar/images/${timeMs}.png`,
    bounds: RADAR_BOUNDS,
    motionVector: { dx: 0, dy: 0 },
    hasRain: true,
    ...overrides,
  };
}

export function createRadarFrames(frameCount: number, newestTimeMs = NOON_MS) {
  return Array.from({ length: frameCount }, (_, index) =>
    createRadarFrame(newestTimeMs - (frameCount - 1 - index) * 5 * MINUTE_MS),
  );
}

export function createNowcastArea(overrides: Partial<NowcastArea> = {}): NowcastArea {
  return {
    area: 'Bishan',
    lat: 1.350772,
    lon: 103.839,
    forecast: 'Cloudy',
    validFrom: '2027-01-18T12:00:00+08:00',
    validTo: '2027-01-18T14:00:00+08:00',
    ...overrides,
  };
}

export function createDailyForecast(overrides: Partial<DailyForecast> = {}): DailyForecast {
  return { date: '2027-01-18', tMin: 24, tMax: 32, rainProb: 80, uvMax: 8, code: 95, ...overrides };
}

export function createHourlyForecast(
  timeMs = NOON_MS,
  overrides: Partial<HourlyForecast> = {},
): HourlyForecast {
  return {
    time: formatTimestamp(timeMs),
    temp: 29,
    rain: 0,
    windSpeed: 10,
    windDir: 20,
    code: 2,
    ...overrides,
  };
}

/** Creates a cache entry with a record an hour from `startMs`, its fetch time. A null leaves a gap. */
export function createHourlyEntry(hours: (Partial<HourlyForecast> | null)[], startMs = NOON_MS) {
  const data = hours.flatMap((overrides, hourIndex) =>
    overrides === null ? [] : createHourlyForecast(startMs + hourIndex * HOUR_MS, overrides),
  );
  return { data, fetchedAtMs: startMs };
}
