import { listOfflineDates, listResources } from '../../core/astronomy/astronomyResource';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import type { StoreContext } from '../types';
import { refreshRequested } from '../weather/weatherSlice';
import { getAstronomyResource } from './astronomyApi';
import { selectAstronomy } from './astronomySlice';
import { selectSelectedDate } from './selectedDateSlice';

/** On each refresh, fetches what the cache lacks for the selected date and the offline dates. */
export function startAstronomyPrefetch({ services, dispatch, getState, startListening }: StoreContext): void {
  startListening({
    actionCreator: refreshRequested,
    effect() {
      const today = getSingaporeDate(services.clock.getNowMs());
      const dates = [selectSelectedDate(getState()) ?? today, ...listOfflineDates(today)];
      const cache = selectAstronomy(getState());
      const missingResources = listResources(dates).filter(({ kind, path }) => !(path in cache[kind]));
      for (const resource of missingResources) {
        void dispatch(getAstronomyResource.initiate(resource, { forceRefetch: true, subscribe: false }));
      }
    },
  });
}
