import type { ForecastPeriod } from './forecastPeriods';

/** Nine hours to each side in 3-hour periods, which leaves about one high and one low a day. */
const NEIGHBOR_COUNT = 3;

export function listTemperatures(periods: readonly ForecastPeriod[]): number[] {
  return periods.flatMap(({ weather }) => weather?.temperatureCelsius ?? []);
}

/** Classifies the period at `index` if it is the warmest or coolest near it. The earliest wins a tie. */
export function findTemperatureExtreme(
  periods: readonly ForecastPeriod[],
  index: number,
): 'high' | 'low' | undefined {
  const temperature = periods[index]?.weather?.temperatureCelsius;
  if (temperature === undefined) {
    return undefined;
  }
  const earlierValues = listTemperatures(periods.slice(Math.max(0, index - NEIGHBOR_COUNT), index));
  const laterValues = listTemperatures(periods.slice(index + 1, index + 1 + NEIGHBOR_COUNT));
  if (temperature > Math.max(...earlierValues) && temperature >= Math.max(...laterValues)) {
    return 'high';
  }
  if (temperature < Math.min(...earlierValues) && temperature <= Math.min(...laterValues)) {
    return 'low';
  }
  return undefined;
}

/** Returns the earliest period with the most rain, or undefined when all are dry. */
export function findWettestPeriod(periods: readonly ForecastPeriod[]): ForecastPeriod | undefined {
  const maximumRainMm = Math.max(...periods.map(({ weather }) => weather?.rainMm ?? 0));
  return maximumRainMm > 0 ? periods.find(({ weather }) => weather?.rainMm === maximumRainMm) : undefined;
}
