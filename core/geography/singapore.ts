import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { type Bounds, type Coordinate, isWithinBounds } from './coordinate';
import territory from './singaporeTerritory.json';

const SINGAPORE_BOUNDS: Bounds = [1.15, 103.6, 1.48, 104.1];
export const SINGAPORE_CENTER: Coordinate = { lat: 1.3521, lon: 103.8198 };
export const OUTSIDE_SINGAPORE_MESSAGE = 'Choose a place in Singapore';

/** SINGAPORE_BOUNDS contains Johor Bahru, so `coordinate` must also be inside the territorial waters. */
export function isInSingapore(coordinate: Coordinate): boolean {
  return (
    isWithinBounds(coordinate, SINGAPORE_BOUNDS) &&
    booleanPointInPolygon([coordinate.lon, coordinate.lat], {
      type: 'Polygon',
      coordinates: territory.coordinates,
    })
  );
}
