import { SECOND_MS } from '../../core/time/durations';
import { mergeWidgetSources, WIDGET_SOURCE_KEYS } from '../../core/widget/widgetSources';
import { createWidgetTimeline } from '../../core/widget/widgetTimeline';
import { createSerialTask } from '../async/createSerialTask';
import { selectCurrentLocation } from '../location/locationSlice';
import type { RootState } from '../rootReducer';
import type { StoreContext } from '../types';
import { refreshRequested, selectWeather } from '../weather/weatherSlice';
import { readBackgroundSources } from './backgroundSources';

// The responses of one refresh arrive separately.
const DEBOUNCE_MS = SECOND_MS / 4;

function hasWidgetInputChanged(state: RootState, previousState: RootState): boolean {
  return (
    selectCurrentLocation(state) !== selectCurrentLocation(previousState) ||
    WIDGET_SOURCE_KEYS.some((key) => selectWeather(state)[key] !== selectWeather(previousState)[key])
  );
}

/** Updates the widgets at every refresh, and whenever their weather or location changes. */
export function startWidgetSync({ services, getState, startListening }: StoreContext): void {
  const updateWidgets = createSerialTask(async () => {
    // A background run may have fetched newer data than the app holds.
    const backgroundSources = await readBackgroundSources(services.storage);
    const sources = mergeWidgetSources(backgroundSources, selectWeather(getState()));
    const location = selectCurrentLocation(getState());
    await services.widget.showTimeline(createWidgetTimeline(sources, location, services.clock.getNowMs()));
  });

  startListening({
    predicate: (action, state, previousState) =>
      refreshRequested.match(action) || hasWidgetInputChanged(state, previousState),
    async effect(_action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      await delay(DEBOUNCE_MS);
      await updateWidgets();
    },
  });
}
