import { z } from 'zod';

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

/** [south, west, north, east] in degrees. */
export const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .refine(
    ([south, west, north, east]) => south < north && west < east,
    'Expected [south, west, north, east]',
  );
export type Bounds = z.infer<typeof boundsSchema>;

// A plane projection at 1.35° N. Across Singapore it is within 0.01% of the great-circle distance.
const KM_PER_LATITUDE_DEGREE = 111.195;
const KM_PER_LONGITUDE_DEGREE = 111.164;

export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const northKm = (to.lat - from.lat) * KM_PER_LATITUDE_DEGREE;
  const eastKm = (to.lon - from.lon) * KM_PER_LONGITUDE_DEGREE;
  return Math.sqrt(northKm ** 2 + eastKm ** 2);
}

export function translateCoordinate(
  origin: Coordinate,
  offset: { eastKm: number; northKm: number },
): Coordinate {
  return {
    lat: origin.lat + offset.northKm / KM_PER_LATITUDE_DEGREE,
    lon: origin.lon + offset.eastKm / KM_PER_LONGITUDE_DEGREE,
  };
}

export function isWithinBounds({ lat, lon }: Coordinate, [south, west, north, east]: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Returns the item nearest to `coordinate`, or undefined when `items` is empty. */
export function findNearestItem<Item extends Coordinate>(
  items: readonly Item[],
  coordinate: Coordinate,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistanceKm = Infinity;
  for (const item of items) {
    const distanceKm = getDistanceKm(item, coordinate);
    if (distanceKm < nearestDistanceKm) {
      nearestItem = item;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestItem;
}
