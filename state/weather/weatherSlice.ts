import { createAction, createSlice } from '@reduxjs/toolkit';
import type { WeatherCache } from '../../core/weather/weatherCache';
import type { RootState } from '../rootReducer';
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
