import { buffer, featureCollection } from '@turf/turf';
import type { FeatureCollection } from 'geojson';

/** A negative `radiusMeters` shrinks the polygons, and drops those that vanish. */
export function bufferPolygons(polygons: FeatureCollection, radiusMeters: number): FeatureCollection {
  return featureCollection(
    polygons.features.flatMap(
      (polygon) => buffer(polygon, radiusMeters, { units: 'meters', steps: 2 }) ?? [],
    ),
  );
}

/** Morphological closing: fills gaps narrower than `widthMeters`. */
export function fillGaps(polygons: FeatureCollection, widthMeters: number): FeatureCollection {
  const dilatedPolygons = bufferPolygons(polygons, widthMeters / 2);
  return bufferPolygons(dilatedPolygons, -widthMeters / 2);
}

/** Morphological opening: removes parts narrower than `widthMeters`. */
export function removeSlivers(polygons: FeatureCollection, widthMeters: number): FeatureCollection {
  const erodedPolygons = bufferPolygons(polygons, -widthMeters / 2);
  return bufferPolygons(erodedPolygons, widthMeters / 2);
}
