import { calculateMean, calculateSum, roundToDecimals } from '../arithmetic';
import { normalizeDegrees } from '../geography/angles';
import { type Condition, CONDITIONS, getWmoCondition } from '../weather/conditions';
import type { HourlyForecast } from '../weather/schemas';
import { calculateMeanVector, convertToWind, type Wind } from '../weather/wind';

export interface WeatherSummary {
  condition: Condition;
  temperatureCelsius: number;
  rainMm: number;
  wind: Wind;
}

/** The direction is in whole degrees. */
function calculateMeanWind(records: readonly HourlyForecast[]): Wind {
  const winds = records.map(({ windSpeed, windDir }) => ({ speedKmh: windSpeed, directionDegrees: windDir }));
  const { speedKmh, directionDegrees } = convertToWind(calculateMeanVector(winds));
  return { speedKmh, directionDegrees: normalizeDegrees(Math.round(directionDegrees)) };
}

/** Returns the most severe condition, total rain, and mean temperature and wind, or undefined without records. */
export function summarizeWeather(records: readonly HourlyForecast[]): WeatherSummary | undefined {
  const conditions = records.map(({ code }) => getWmoCondition(code));
  const mostSevereCondition = CONDITIONS.findLast((condition) => conditions.includes(condition));
  if (mostSevereCondition === undefined) {
    return undefined;
  }
  return {
    condition: mostSevereCondition,
    temperatureCelsius: calculateMean(records.map(({ temp }) => temp)),
    // Rounded to the displayed 0.1 mm, so that a total that reads as 0 also counts as dry.
    rainMm: roundToDecimals(calculateSum(records.map(({ rain }) => rain)), 1),
    wind: calculateMeanWind(records),
  };
}
