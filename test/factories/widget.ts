import type { NamedLocation } from '../../core/location/currentLocation';
import { HOUR_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import type { WidgetSources } from '../../core/widget/widgetSources';
import { createNowcastArea, createReading, createRegions, NOON_MS } from './weather';

/** In Bishan, in the central region. */
export const OFFICE_LOCATION: NamedLocation = { id: 'office', name: 'Office', lat: 1.35, lon: 103.83 };

/** Creates sources that were observed and fetched at `timeMs`. The nowcast is valid for two hours. */
export function createWidgetSources({
  celsius = 29.4,
  forecast = 'Cloudy',
  psi = 54,
  timeMs = NOON_MS,
} = {}): WidgetSources {
  const timestamp = formatTimestamp(timeMs);
  const reading = createReading({ layer: 'temperature', value: celsius, unit: '°C', timestamp });
  const area = createNowcastArea({
    forecast,
    validFrom: timestamp,
    validTo: formatTimestamp(timeMs + 2 * HOUR_MS),
  });
  return {
    temperature: { data: [reading], fetchedAtMs: timeMs },
    regions: { data: createRegions({ central: psi }, timeMs), fetchedAtMs: timeMs },
    nowcast: { data: [area], fetchedAtMs: timeMs },
  };
}
