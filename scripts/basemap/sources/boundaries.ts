import polyline from '@mapbox/polyline';
import { feature, featureCollection } from '@turf/turf';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { z } from 'zod';
import type { Position } from '../geometry/geoJsonSchemas';
import { runMapshaper } from '../geometry/mapshaper';
import { readPackageJson } from './packageFile';

const POLYLINE_PRECISION = 7;
const REPAIR_TOPOLOGY_COMMAND = '-clean gap-fill-area=2000m2';

const encodedGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(z.string()) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(z.string())) }),
]);

/** sg-heatmap stores a ring as an unclosed polyline, longitude first. */
function decodeRing(encodedRing: string): Position[] {
  const positions = polyline.decode(encodedRing, POLYLINE_PRECISION);
  return [...positions, ...positions.slice(0, 1)];
}

function decodeGeometry(geometry: z.infer<typeof encodedGeometrySchema>): MultiPolygon {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(decodeRing)) };
}

const boundarySchema = z.object({ geometry: encodedGeometrySchema.transform(decodeGeometry) });
const subzoneSchema = boundarySchema.extend({
  properties: z.object({ Subzone_Name: z.string(), Planning_Area_Name: z.string() }),
});

/** Returns the Master Plan 2014 subzones, with upper-case names in the properties `subzone` and `area`. */
export function readSubzones(): Promise<FeatureCollection> {
  const records = z.array(subzoneSchema).parse(readPackageJson('sg-heatmap/data/subzone_mp14.json'));
  const subzones = records.map(({ geometry, properties }) =>
    feature(geometry, { subzone: properties.Subzone_Name, area: properties.Planning_Area_Name }),
  );
  return runMapshaper(featureCollection(subzones), [REPAIR_TOPOLOGY_COMMAND]);
}

/** Returns the Neighbourhood Police Centre boundaries. */
export function readPoliceDistricts(): Promise<FeatureCollection> {
  const records = z.array(boundarySchema).parse(readPackageJson('sg-heatmap/data/npc.json'));
  const districts = records.map(({ geometry }) => feature(geometry));
  return runMapshaper(featureCollection(districts), [REPAIR_TOPOLOGY_COMMAND]);
}

export function selectSubzones(subzones: FeatureCollection, names: string[]): FeatureCollection {
  const selectedSubzones = names.map((name) => {
    const subzone = subzones.features.find(({ properties }) => properties?.subzone === name);
    if (subzone === undefined) {
      throw new Error(`subzones has no feature named "${name}"`);
    }
    return subzone;
  });
  return featureCollection(selectedSubzones);
}
