import type { ForecastPeriod } from '../../../core/forecast/forecastPeriods';
import {
  findTemperatureExtreme,
  findWettestPeriod,
  listTemperatures,
} from '../../../core/forecast/periodExtremes';
import { formatRainTotal } from '../../../core/forecast/periodTexts';
import { formatTemperature } from '../../../core/weather/formatValues';

export const CHART_HEIGHT = 190;
/** The rain bars stand on this line, and the time labels are below it. */
export const BASELINE_Y = 168;

const CURVE_CENTER_Y = 58;
const CURVE_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const BAR_HEIGHT_RANGE = 39;
/** From a point to its label's baseline. The label is on the outside of the curve's bend. */
const LABEL_OFFSETS_Y = { high: -10, low: 19 };

// The scales have a minimum span, so that a drizzle or a change of one degree does not fill the chart.
const MIN_TEMPERATURE_SPAN_CELSIUS = 4;
const MIN_RAIN_SPAN_MM = 5;

/** The centre of a period. A period without weather has only `x`. */
export interface PeriodPoint {
  x: number;
  temperatureY?: number;
  temperatureLabel?: { text: string; baselineY: number };
  /** Zero for a dry period. */
  barHeight?: number;
  rainLabel?: string;
}

export function createPeriodPoints(periods: readonly ForecastPeriod[], width: number): PeriodPoint[] {
  const temperatures = listTemperatures(periods);
  const minimumCelsius = Math.min(...temperatures);
  const maximumCelsius = Math.max(...temperatures);
  const centerCelsius = (minimumCelsius + maximumCelsius) / 2;
  const spanCelsius = Math.max(maximumCelsius - minimumCelsius, MIN_TEMPERATURE_SPAN_CELSIUS);
  const wettestPeriod = findWettestPeriod(periods);
  const rainSpanMm = Math.max(wettestPeriod?.weather?.rainMm ?? 0, MIN_RAIN_SPAN_MM);

  return periods.map((period, index) => {
    const x = ((index + 0.5) / periods.length) * width;
    if (period.weather === undefined) {
      return { x };
    }
    const { temperatureCelsius, rainMm } = period.weather;
    const temperatureY = CURVE_CENTER_Y - ((temperatureCelsius - centerCelsius) / spanCelsius) * CURVE_HEIGHT;
    const extreme = findTemperatureExtreme(periods, index);
    return {
      x,
      temperatureY,
      temperatureLabel: extreme && {
        text: formatTemperature(temperatureCelsius),
        baselineY: temperatureY + LABEL_OFFSETS_Y[extreme],
      },
      barHeight: rainMm > 0 ? MIN_BAR_HEIGHT + (rainMm / rainSpanMm) * BAR_HEIGHT_RANGE : 0,
      rainLabel: period === wettestPeriod ? `${formatRainTotal(period.weather)} mm` : undefined,
    };
  });
}
