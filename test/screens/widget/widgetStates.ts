import { HOUR_MS } from '../../../core/time/durations';
import { createWidgetTimeline } from '../../../core/widget/widgetTimeline';
import { NOON_MS } from '../../factories/weather';
import { createWidgetSources, OFFICE_LOCATION } from '../../factories/widget';

export const TIMELINES = {
  current: createWidgetTimeline(createWidgetSources(), OFFICE_LOCATION, NOON_MS),
  stale: createWidgetTimeline(createWidgetSources(), OFFICE_LOCATION, NOON_MS + 1.5 * HOUR_MS),
  expired: createWidgetTimeline(createWidgetSources(), OFFICE_LOCATION, NOON_MS + 25 * HOUR_MS),
  neverFetched: createWidgetTimeline({}, OFFICE_LOCATION, NOON_MS),
};
