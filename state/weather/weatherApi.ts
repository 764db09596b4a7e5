import {
  WEATHER_SOURCE_KEYS,
  WEATHER_SOURCE_PATHS,
  type WeatherCache,
  weatherCacheSchema,
  type WeatherSourceKey,
} from '../../core/weather/weatherCache';
import { api, createInvalidResponseError, storeServicesSchema } from '../api/api';
import type { AppThunk } from '../types';

export const { getWeatherSource } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a cache that holds the one source. */
    getWeatherSource: build.query<WeatherCache, WeatherSourceKey>({
      async queryFn(sourceKey, { extra }, _options, sendRequest) {
        const { data, error } = await sendRequest(WEATHER_SOURCE_PATHS[sourceKey]);
        if (error !== undefined) {
          return { error };
        }
        const fetchedAtMs = storeServicesSchema.parse(extra).clock.getNowMs();
        const result = weatherCacheSchema.safeParse({ [sourceKey]: { data, fetchedAtMs } });
        return result.success ? { data: result.data } : { error: createInvalidResponseError(result.error) };
      },
      // A source's status is shown for as long as the app runs.
      keepUnusedDataFor: Infinity,
    }),
  }),
}).endpoints;

/** Resolves once every source has succeeded or failed. A source has at most one request in flight. */
export function fetchWeather(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all(
      WEATHER_SOURCE_KEYS.map((sourceKey) =>
        dispatch(getWeatherSource.initiate(sourceKey, { forceRefetch: true, subscribe: false })),
      ),
    );
  };
}
