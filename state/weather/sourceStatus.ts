import { WEATHER_SOURCE_KEYS, type WeatherSourceKey } from '../../core/weather/weatherCache';
import { isConnectionError } from '../api/api';
import { selectIsConnected } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { getWeatherSource } from './weatherApi';
import { selectWeather } from './weatherSlice';

export interface SourceStatus {
  /** A request is in flight, and the previous one did not fail. */
  isLoading: boolean;
  /** The phone is connected, but the latest request failed. */
  isUnavailable: boolean;
  /** While cached data stands in for a failed or offline source: the time of its last success. */
  offlineUpdatedAtMs: number | undefined;
}

const REQUEST_SELECTORS = new Map(WEATHER_SOURCE_KEYS.map((key) => [key, getWeatherSource.select(key)]));

/** Returns the combined status of `sourceKeys`. Compare results with `shallowEqual`. */
export function selectSourceStatus(state: RootState, sourceKeys: readonly WeatherSourceKey[]): SourceStatus {
  const isConnected = selectIsConnected(state);
  const sources = sourceKeys.map((key) => {
    const request = REQUEST_SELECTORS.get(key)?.(state);
    const isPending = request?.isLoading ?? false;
    // A pending request keeps the previous error, which no longer applies once the connection is back.
    const isReconnecting =
      isConnected && isPending && request?.error !== undefined && isConnectionError(request.error);
    return {
      isPending,
      hasFailed: request?.error !== undefined && !isReconnecting,
      entry: selectWeather(state)[key],
    };
  });
  const offlineFetchTimesMs = sources
    .filter(({ hasFailed }) => hasFailed || !isConnected)
    .flatMap(({ entry }) => entry?.fetchedAtMs ?? []);

  return {
    isLoading: isConnected && sources.some(({ isPending, hasFailed }) => isPending && !hasFailed),
    isUnavailable: isConnected && sources.some(({ hasFailed }) => hasFailed),
    offlineUpdatedAtMs: offlineFetchTimesMs.length > 0 ? Math.min(...offlineFetchTimesMs) : undefined,
  };
}
