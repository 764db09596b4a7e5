import { interpolateLinearly } from '../../../core/arithmetic';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { floorToInterval, HOUR_MS } from '../../../core/time/durations';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import type { UvReading } from '../../../core/weather/schemas';
import { getDiurnalFactor } from './convection';
import type { RainModel } from './rainModel';
import { simulateSurfaceWeather } from './surfaceWeather';

const SOLAR_NOON_HOUR = 13;
const CLEAR_NOON_UV_INDEX = 12;
const OVERCAST_NOON_UV_INDEX = 4;

export function calculateUvIndex(cloudCover: number, timeMs: number): number {
  const sunAltitudeSine = Math.max(0, 2 * getDiurnalFactor(timeMs, SOLAR_NOON_HOUR) - 1);
  return Math.round(
    interpolateLinearly(CLEAR_NOON_UV_INDEX, OVERCAST_NOON_UV_INDEX, cloudCover) * sunAltitudeSine ** 2,
  );
}

export function simulateUv(rainModel: RainModel, nowMs: number): UvReading {
  const timeMs = floorToInterval(nowMs, HOUR_MS);
  const { cloudCover } = simulateSurfaceWeather(rainModel(timeMs), SINGAPORE_CENTER, timeMs);
  return { value: calculateUvIndex(cloudCover, timeMs), timestamp: formatTimestamp(timeMs) };
}
