import { configureStore } from '@reduxjs/toolkit';
import { mergeWidgetSources, WIDGET_SOURCE_KEYS, type WidgetSources } from '../../core/widget/widgetSources';
import type { StoreServices } from '../../platform/services';
import { api } from '../api/api';
import { getWeatherSource } from '../weather/weatherApi';

/** Runs the app's weather query on a temporary store that persists nothing. A failed source is omitted. */
export async function fetchWidgetSources(services: StoreServices): Promise<WidgetSources> {
  const { dispatch } = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(api.middleware),
  });
  const results = await Promise.all(
    WIDGET_SOURCE_KEYS.map((key) => dispatch(getWeatherSource.initiate(key))),
  );
  return results.map(({ data }): WidgetSources => data ?? {}).reduce(mergeWidgetSources);
}
