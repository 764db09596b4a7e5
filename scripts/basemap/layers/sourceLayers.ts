import { featureCollection, point } from '@turf/turf';
import type { FeatureCollection, Polygon } from 'geojson';
import { createAreaLabels, createSubzoneLabels } from '../labels/districtLabels';
import { FIXED_LABELS } from '../labels/fixedLabels';
import { formatLabelName } from '../labels/labelName';
import { createNeighbourLabels } from '../labels/neighbourLabels';
import { readSubzones } from '../sources/boundaries';
import { readMrtStations } from '../sources/mrtStations';
import { buildDistrictLines } from './districtLines';
import { buildLanduse } from './landuse';
import { buildNeighbourLand } from './neighbourLand';
import { buildRail } from './rail';
import { buildRunways } from './runways';
import { buildSingaporeLand } from './singaporeLand';
import { buildStations } from './stations';

/** Returns the basemap's features by the name that a map style gives as `source-layer`. */
export async function buildSourceLayers(territory: Polygon): Promise<Record<string, FeatureCollection>> {
  const subzones = await readSubzones();
  const stations = readMrtStations();
  const land = await buildSingaporeLand(subzones);

  const areaLabels = await createAreaLabels(subzones, land);
  const subzoneLabels = await createSubzoneLabels(subzones, land);
  const displayedNames = new Set([
    ...areaLabels.map(({ name }) => name),
    ...stations.map(({ name }) => formatLabelName(name)),
  ]);
  const labels = [
    ...areaLabels,
    ...subzoneLabels.filter(({ name }) => !displayedNames.has(name)),
    ...createNeighbourLabels(),
    ...FIXED_LABELS,
  ];

  return {
    'neighbour-land': await buildNeighbourLand(territory),
    'singapore-land': land,
    landuse: await buildLanduse(subzones, land),
    'district-lines': await buildDistrictLines(subzones, land),
    rail: await buildRail(stations),
    stations: buildStations(stations, areaLabels),
    runways: await buildRunways(),
    labels: featureCollection(
      labels.map(({ position, name, kind, rank, rotationDegrees = 0 }) =>
        point(position, { name, kind, rank, rotation: rotationDegrees }),
      ),
    ),
  };
}
