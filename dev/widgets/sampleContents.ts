import { ISLAND_LOCATION } from '../../core/location/currentLocation';
import { HOUR_MS } from '../../core/time/durations';
import { createWidgetContent } from '../../core/widget/createWidgetContent';
import { NOON_MS } from '../../test/factories/weather';
import { createWidgetSources, OFFICE_LOCATION } from '../../test/factories/widget';

const STORM_SOURCES = createWidgetSources({ celsius: 26, forecast: 'Thundery Showers' });

export const SAMPLE_CONTENTS = {
  current: createWidgetContent(STORM_SOURCES, OFFICE_LOCATION, NOON_MS),
  haze: createWidgetContent(
    createWidgetSources({ celsius: 33, forecast: 'Hazy', psi: 154 }),
    ISLAND_LOCATION,
    NOON_MS,
  ),
  longTexts: createWidgetContent(
    createWidgetSources({ celsius: 30, forecast: 'Heavy Thundery Showers with Gusty Winds', psi: 248 }),
    { ...OFFICE_LOCATION, name: 'Bishan-Ang Mo Kio Park, by the dog run 2' },
    NOON_MS,
  ),
  stale: createWidgetContent(STORM_SOURCES, OFFICE_LOCATION, NOON_MS + 1.5 * HOUR_MS),
  nowcastEnded: createWidgetContent(STORM_SOURCES, OFFICE_LOCATION, NOON_MS + 14 * HOUR_MS),
  expired: createWidgetContent(STORM_SOURCES, OFFICE_LOCATION, NOON_MS + 25 * HOUR_MS),
  neverFetched: createWidgetContent({}, ISLAND_LOCATION, NOON_MS),
};
