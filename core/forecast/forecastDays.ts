import { listDates } from '../time/calendar';
import { getSingaporeDate } from '../time/singaporeTime';
import type { DailyForecast } from '../weather/schemas';
import type { WeatherCache } from '../weather/weatherCache';
import { getUnexpiredRecords } from './forecastRecords';

export const FORECAST_DAY_COUNT = 7;

/** Returns today and the next six days in date order, without those that have no record. */
export function listForecastDays(entry: WeatherCache['dailyForecast'], nowMs: number): DailyForecast[] {
  const recordsByDate = new Map(getUnexpiredRecords(entry, nowMs).map((record) => [record.date, record]));
  const dates = listDates(getSingaporeDate(nowMs), FORECAST_DAY_COUNT);
  return dates.flatMap((date) => recordsByDate.get(date) ?? []);
}
