import { calculateMean, roundToDecimals } from '../../../core/arithmetic';
import type { Coordinate } from '../../../core/geography/coordinate';
import { isNightTime } from '../../../core/weather/conditions';
import { convertToRainRateMmPerHour, type RainField, sampleNearbyLevels } from './rainModel';

interface Outlook {
  nowcastText: string;
  wmoCode: number;
}

const TRACE_RATE_MM_PER_HOUR = 0.3;
const MINIMUM_CLOUD_COVERS = { cloudy: 0.65, partlyCloudy: 0.25 };

/** In descending order of rain rate. */
const RAIN_OUTLOOKS = [
  { minimumRateMmPerHour: 14, nowcastText: 'Heavy Thundery Showers', wmoCode: 95 },
  { minimumRateMmPerHour: 5, nowcastText: 'Thundery Showers', wmoCode: 95 },
  { minimumRateMmPerHour: 1.5, nowcastText: 'Showers', wmoCode: 81 },
  { minimumRateMmPerHour: 0.7, nowcastText: 'Light Showers', wmoCode: 80 },
  { minimumRateMmPerHour: TRACE_RATE_MM_PER_HOUR, nowcastText: 'Light Rain', wmoCode: 61 },
];

/** Returns the mean rain rate near `coordinate` over `rainFields`. A trace counts as 0. */
export function forecastRainRateMmPerHour(rainFields: RainField[], coordinate: Coordinate): number {
  const levels = rainFields.flatMap((rainField) => sampleNearbyLevels(rainField, coordinate));
  const rateMmPerHour = calculateMean(levels.map(convertToRainRateMmPerHour));
  return rateMmPerHour < TRACE_RATE_MM_PER_HOUR ? 0 : roundToDecimals(rateMmPerHour, 1);
}

export function getOutlook(rainRateMmPerHour: number, cloudCover: number, timeMs: number): Outlook {
  const rainOutlook = RAIN_OUTLOOKS.find(
    ({ minimumRateMmPerHour }) => rainRateMmPerHour >= minimumRateMmPerHour,
  );
  if (rainOutlook !== undefined) {
    return rainOutlook;
  }
  if (cloudCover >= MINIMUM_CLOUD_COVERS.cloudy) {
    return { nowcastText: 'Cloudy', wmoCode: 3 };
  }
  const suffix = isNightTime(timeMs) ? '(Night)' : '(Day)';
  return cloudCover >= MINIMUM_CLOUD_COVERS.partlyCloudy
    ? { nowcastText: `Partly Cloudy ${suffix}`, wmoCode: 2 }
    : { nowcastText: `Fair ${suffix}`, wmoCode: 1 };
}
