import { getFreshness } from '../../core/weather/dataAge';
import type { WeatherCache } from '../../core/weather/weatherCache';
import { useAppSelector } from '../../state/hooks';
import type { SourceStatus } from '../../state/weather/sourceStatus';
import { selectWeather } from '../../state/weather/weatherSlice';
import { useSourceStatus } from '../weather/useSourceStatus';

type ForecastSourceKey = 'dailyForecast' | 'hourlyForecast' | 'nowcast';

export interface ForecastSource<Key extends ForecastSourceKey = ForecastSourceKey> {
  entry: WeatherCache[Key];
  status: SourceStatus;
  isStale: boolean;
}

export function useForecastSource<Key extends ForecastSourceKey>(
  sourceKey: Key,
  nowMs: number,
): ForecastSource<Key> {
  const entry = useAppSelector((state) => selectWeather(state)[sourceKey]);
  const status = useSourceStatus(sourceKey);
  return {
    entry,
    status,
    isStale: entry !== undefined && getFreshness(entry.fetchedAtMs, nowMs) !== 'fresh',
  };
}
