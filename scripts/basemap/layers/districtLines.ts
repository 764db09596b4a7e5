import type { FeatureCollection } from 'geojson';
import { runMapshaper } from '../geometry/mapshaper';
import { bufferPolygons } from '../geometry/morphology';

/** Removes the boundaries that run along the coast, which has its own line. */
const COAST_MARGIN_METERS = 12;

/** Returns the boundaries between planning areas (`kind` "area") and within them (`kind` "subzone"). */
export function buildDistrictLines(
  subzones: FeatureCollection,
  land: FeatureCollection,
): Promise<FeatureCollection> {
  return runMapshaper(
    subzones,
    [
      '-lines area',
      `-filter "TYPE !== 'outer'"`,
      `-each "kind = TYPE === 'area' ? 'area' : 'subzone'"`,
      '-dissolve kind',
      '-simplify dp interval=3',
      '-clip interior.json',
    ],
    { interior: bufferPolygons(land, -COAST_MARGIN_METERS) },
  );
}
