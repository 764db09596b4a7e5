import { getSingaporeDate } from '../../core/time/singaporeTime';
import { getFreshness } from '../../core/weather/dataAge';
import type { DailyForecast } from '../../core/weather/schemas';
import { useAppSelector } from '../../state/hooks';
import { selectWeather } from '../../state/weather/weatherSlice';
import { useNowMs } from '../hooks/useNowMs';

/** Returns undefined when today's forecast is missing or expired. */
export function useTodayForecast(): (DailyForecast & { isStale: boolean }) | undefined {
  const entry = useAppSelector((state) => selectWeather(state).dailyForecast);
  const nowMs = useNowMs();
  const forecast = entry?.data.find(({ date }) => date === getSingaporeDate(nowMs));
  if (entry === undefined || forecast === undefined) {
    return undefined;
  }
  const freshness = getFreshness(entry.fetchedAtMs, nowMs);
  return freshness === 'expired' ? undefined : { ...forecast, isStale: freshness === 'stale' };
}
