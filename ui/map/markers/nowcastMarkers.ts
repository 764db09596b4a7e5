import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import type { Nowcast } from '../../../core/weather/currentConditions';
import type { Marker } from './marker';

export function createNowcastMarkers(nowcasts: Nowcast[]): Marker[] {
  return nowcasts.map(({ area, lat, lon, text, iconName, isStale, validTo }) => ({
    id: area,
    lat,
    lon,
    kind: 'icon',
    imageName: iconName,
    isStale,
    callout: { title: area, value: text, detail: `until ${formatTimeOfDay(Date.parse(validTo))}` },
  }));
}
