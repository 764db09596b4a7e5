import { createSlice } from '@reduxjs/toolkit';
import {
  type AstronomyCache,
  EMPTY_ASTRONOMY_CACHE,
  mergeAstronomyCache,
} from '../../core/astronomy/astronomyCache';
import type { RootState } from '../rootReducer';
import { getAstronomyResource } from './astronomyApi';

export const astronomySlice = createSlice({
  name: 'astronomy',
  initialState: EMPTY_ASTRONOMY_CACHE,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(getAstronomyResource.matchFulfilled, (cache, { payload }) =>
      mergeAstronomyCache(cache, payload.additions, payload.today),
    );
  },
});

export const selectAstronomy = (state: RootState): AstronomyCache => state.cache.astronomy;
