import {
  type AstronomyCache,
  astronomyCacheSchema,
  EMPTY_ASTRONOMY_CACHE,
} from '../../core/astronomy/astronomyCache';
import type { AstronomyResource } from '../../core/astronomy/astronomyResource';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import { api, createInvalidResponseError, storeServicesSchema } from '../api/api';

interface AstronomyResult {
  /** A cache that holds the one response. */
  additions: AstronomyCache;
  /** The date on which it arrived. */
  today: string;
}

export const { getAstronomyResource } = api.injectEndpoints({
  endpoints: (build) => ({
    getAstronomyResource: build.query<AstronomyResult, AstronomyResource>({
      async queryFn({ kind, path }, { extra }, _options, sendRequest) {
        const { data, error } = await sendRequest(path);
        if (error !== undefined) {
          return { error };
        }
        const today = getSingaporeDate(storeServicesSchema.parse(extra).clock.getNowMs());
        const result = astronomyCacheSchema.safeParse({ ...EMPTY_ASTRONOMY_CACHE, [kind]: { [path]: data } });
        return result.success
          ? { data: { additions: result.data, today } }
          : { error: createInvalidResponseError(result.error) };
      },
    }),
  }),
}).endpoints;
