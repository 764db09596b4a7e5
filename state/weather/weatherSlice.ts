import { createAction, createSlice } from '@reduxjs/toolkit';
import type { WeatherCache } from '../../core/weather/weatherCache';
import { api } from '../api/api';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { getWeatherSource } from './weatherApi';

/** Asks every feature to fetch its data again. */
export const refreshRequested = createAction('weather/refreshRequested');

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: (): WeatherCache => ({}),
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(getWeatherSource.matchFulfilled, (weather, action) => ({
      ...weather,
      ...action.payload,
    }));
  },
});

export const selectWeather = (state: RootState): WeatherCache => state.cache.weather;

/** Requests a refresh, and resolves once its requests have succeeded or failed. */
export function refreshAllData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(refreshRequested());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
