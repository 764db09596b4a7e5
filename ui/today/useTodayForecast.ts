import { listForecastDays } from '../../core/forecast/forecastDays';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import type { DailyForecast } from '../../core/weather/schemas';
import { useForecastSource } from '../forecast/useForecastSource';
import { useNowMs } from '../hooks/useNowMs';

/** Returns undefined when today's forecast is missing or expired. */
export function useTodayForecast(): (DailyForecast & { isStale: boolean }) | undefined {
  const nowMs = useNowMs();
  const { entry, isStale } = useForecastSource('dailyForecast', nowMs);
  const forecast = listForecastDays(entry, nowMs).find(({ date }) => date === getSingaporeDate(nowMs));
  return forecast && { ...forecast, isStale };
}
