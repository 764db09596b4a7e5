import { calculateMean, createSequence } from '../../../core/arithmetic';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { DAY_MS, floorToInterval, HOUR_MS } from '../../../core/time/durations';
import { formatTimestamp, getSingaporeDate, getStartOfDayMs } from '../../../core/time/singaporeTime';
import type { DailyForecast, HourlyForecast } from '../../../core/weather/schemas';
import { forecastRainRateMmPerHour, getOutlook } from './outlook';
import type { RainModel } from './rainModel';
import { simulateSurfaceWeather, type SurfaceWeather } from './surfaceWeather';
import { calculateUvIndex } from './uv';

const FORECAST_HOUR_COUNT = 72;
// One more than the app shows, so that a cached forecast still fills the week after midnight.
const FORECAST_DAY_COUNT = 8;
const RAINY_DAY_MINIMUM_PERCENT = 40;

interface ForecastHour extends SurfaceWeather {
  timeMs: number;
}

/** Returns the weather at the island's centre for `hourCount` hours from `startMs`. */
function simulateHours(rainModel: RainModel, startMs: number, hourCount: number): ForecastHour[] {
  return createSequence(startMs, HOUR_MS, hourCount).map((timeMs) => {
    const rainField = rainModel(timeMs);
    return {
      ...simulateSurfaceWeather(rainField, SINGAPORE_CENTER, timeMs),
      rainRateMmPerHour: forecastRainRateMmPerHour([rainField], SINGAPORE_CENTER),
      timeMs,
    };
  });
}

export function simulateHourlyForecast(rainModel: RainModel, nowMs: number): HourlyForecast[] {
  return simulateHours(rainModel, floorToInterval(nowMs, HOUR_MS), FORECAST_HOUR_COUNT).map((hour) => ({
    time: formatTimestamp(hour.timeMs),
    temp: hour.temperatureCelsius,
    rain: hour.rainRateMmPerHour,
    windSpeed: hour.windSpeedKmh,
    windDir: hour.windDirectionDegrees,
    code: getOutlook(hour.rainRateMmPerHour, hour.cloudCover, hour.timeMs).wmoCode,
  }));
}

function simulateDay(rainModel: RainModel, startOfDayMs: number): DailyForecast {
  const hours = simulateHours(rainModel, startOfDayMs, 24);
  const temperaturesCelsius = hours.map((hour) => hour.temperatureCelsius);
  const peakRateMmPerHour = Math.max(...hours.map((hour) => hour.rainRateMmPerHour));
  const meanCloudCover = calculateMean(hours.map((hour) => hour.cloudCover));
  // Cloud alone gives at most 40%. The heaviest hour adds up to 60%.
  const rainPercent = 40 * meanCloudCover + (60 * peakRateMmPerHour) / (peakRateMmPerHour + 1);
  const isRainyDay = rainPercent >= RAINY_DAY_MINIMUM_PERCENT;
  return {
    date: getSingaporeDate(startOfDayMs),
    tMin: Math.min(...temperaturesCelsius),
    tMax: Math.max(...temperaturesCelsius),
    rainProb: 5 * Math.round(rainPercent / 5),
    uvMax: Math.max(...hours.map((hour) => calculateUvIndex(hour.cloudCover, hour.timeMs))),
    code: getOutlook(isRainyDay ? peakRateMmPerHour : 0, meanCloudCover, startOfDayMs).wmoCode,
  };
}

export function simulateDailyForecast(rainModel: RainModel, nowMs: number): DailyForecast[] {
  const startOfTodayMs = getStartOfDayMs(getSingaporeDate(nowMs));
  return createSequence(startOfTodayMs, DAY_MS, FORECAST_DAY_COUNT).map((startOfDayMs) =>
    simulateDay(rainModel, startOfDayMs),
  );
}
