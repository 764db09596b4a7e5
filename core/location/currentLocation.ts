import type { Bookmark } from '../bookmarks/bookmark';
import type { Coordinate } from '../geography/coordinate';
import { SINGAPORE_CENTER } from '../geography/singapore';

export const GPS_LOCATION_ID = 'gps';
export const GPS_LOCATION_NAME = 'My location';

/** A point that weather is shown for: the GPS position, a bookmark or the island centre. */
export interface NamedLocation extends Coordinate {
  id: string;
  name: string;
}

export const ISLAND_LOCATION: NamedLocation = { id: 'island', name: 'Singapore', ...SINGAPORE_CENTER };

/** Returns the GPS position, else the first bookmark, else the island centre. */
export function getCurrentLocation(
  gpsPosition: Coordinate | null,
  bookmarks: readonly Bookmark[],
): NamedLocation {
  if (gpsPosition !== null) {
    return { id: GPS_LOCATION_ID, name: GPS_LOCATION_NAME, ...gpsPosition };
  }
  return bookmarks[0] ?? ISLAND_LOCATION;
}

/** The GPS position is labelled with its nowcast area, such as "Bishan". */
export function getLocationLabel(location: NamedLocation, areaName: string | undefined): string {
  return location.id === GPS_LOCATION_ID ? (areaName ?? location.name) : location.name;
}
