import { formatCompassPoint } from '../geography/angles';
import { formatSingaporeTime, formatTimeOfDay } from '../time/singaporeTime';
import { getConditionLabel } from '../weather/conditions';
import { formatDecimal, formatInteger, formatTemperature } from '../weather/formatValues';
import { getWindArrowDegrees, type Wind } from '../weather/wind';
import type { ForecastPeriod, PeriodWeather } from './forecastPeriods';
import { findWettestPeriod, listTemperatures } from './periodExtremes';

/** Returns "6.4", or "6.4+" for a partial total. A partial total of 0 is unknown, so it gives undefined. */
export function formatRainTotal({ rainMm, isPartial }: PeriodWeather): string | undefined {
  if (!isPartial) {
    return formatDecimal(rainMm);
  }
  return rainMm > 0 ? `${formatDecimal(rainMm)}+` : undefined;
}

function describeWind({ speedKmh, directionDegrees }: Wind): string {
  const isCalm = getWindArrowDegrees(speedKmh, directionDegrees) === undefined;
  return isCalm
    ? 'calm'
    : `wind ${formatInteger(speedKmh)} km/h from ${formatCompassPoint(directionDegrees)}`;
}

/** Returns the text form of a period, for screen readers. */
export function describePeriod({ startMs, endMs, weather }: ForecastPeriod): string {
  const timeRange = `${formatTimeOfDay(startMs)} to ${formatTimeOfDay(endMs)}`;
  if (weather === undefined) {
    return `${timeRange}, no forecast`;
  }
  const rainTotal = formatRainTotal(weather);
  return [
    timeRange,
    getConditionLabel(weather.condition),
    formatTemperature(weather.temperatureCelsius),
    rainTotal === undefined ? 'rain unknown' : `${rainTotal} mm of rain`,
    describeWind(weather.wind),
  ].join(', ');
}

/** Returns the text form of the chart, for screen readers. At least one of `periods` must have weather. */
export function describeChart(periods: readonly ForecastPeriod[]): string {
  const temperatures = listTemperatures(periods);
  const minimumText = formatTemperature(Math.min(...temperatures));
  const maximumText = formatTemperature(Math.max(...temperatures));
  const wettestPeriod = findWettestPeriod(periods);
  const rainText = wettestPeriod
    ? `Most rain on ${formatSingaporeTime(wettestPeriod.startMs, 'dddd [from] HH:mm')}`
    : 'No rain forecast';
  return `Temperature from ${minimumText} to ${maximumText}. ${rainText}.`;
}
