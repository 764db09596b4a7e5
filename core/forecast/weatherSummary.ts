import { convertToDegrees, convertToRadians, normalizeDegrees } from '../geography/angles';
import { type Condition, CONDITIONS, getWmoCondition } from '../weather/conditions';
import type { HourlyForecast } from '../weather/schemas';

export interface Wind {
  speedKmh: number;
  /** The direction that the wind comes from. */
  directionDegrees: number;
}

export interface WeatherSummary {
  condition: Condition;
  temperatureCelsius: number;
  rainMm: number;
  wind: Wind;
}

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

/** Averages as vectors, so that 350° and 10° give 0°. */
function calculateMeanWind(records: readonly HourlyForecast[]): Wind {
  const eastKmh = calculateMean(
    records.map(({ windSpeed, windDir }) => windSpeed * Math.sin(convertToRadians(windDir))),
  );
  const northKmh = calculateMean(
    records.map(({ windSpeed, windDir }) => windSpeed * Math.cos(convertToRadians(windDir))),
  );
  return {
    speedKmh: Math.hypot(eastKmh, northKmh),
    directionDegrees: normalizeDegrees(Math.round(convertToDegrees(Math.atan2(eastKmh, northKmh)))),
  };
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
    rainMm: Math.round(calculateSum(records.map(({ rain }) => rain)) * 10) / 10,
    wind: calculateMeanWind(records),
  };
}
