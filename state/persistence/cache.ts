import { combineReducers } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';
import { z } from 'zod';
import { astronomyCacheSchema } from '../../core/astronomy/astronomyCache';
import { coordinateSchema } from '../../core/geography/coordinate';
import { radarFrameSchema } from '../../core/weather/schemas';
import { weatherCacheSchema } from '../../core/weather/weatherCache';
import type { KeyValueStorage } from '../../platform/storage';
import { astronomySlice } from '../astronomy/astronomySlice';
import { gpsPositionSlice } from '../location/locationSlice';
import { radarFramesSlice } from '../radar/radarFramesSlice';
import { weatherSlice } from '../weather/weatherSlice';

export const CACHE_FORMAT = { key: 'cache', version: 1 };

const storedCacheSchema = z.object({
  weather: weatherCacheSchema,
  radarFrames: z.array(radarFrameSchema),
  astronomy: astronomyCacheSchema,
  gpsPosition: coordinateSchema.nullable(),
  _persist: z.object({ version: z.literal(CACHE_FORMAT.version), rehydrated: z.boolean() }),
});
export type StoredCache = z.infer<typeof storedCacheSchema>;

export const cacheReducer = combineReducers({
  weather: weatherSlice.reducer,
  radarFrames: radarFramesSlice.reducer,
  astronomy: astronomySlice.reducer,
  gpsPosition: gpsPositionSlice.reducer,
});

/** Everything in the cache can be fetched again, so an unreadable one is discarded. */
export async function readCache(storage: KeyValueStorage): Promise<StoredCache | undefined> {
  const storedState = await getStoredState({ ...CACHE_FORMAT, storage }).catch(() => undefined);
  return storedCacheSchema.safeParse(storedState).data;
}
