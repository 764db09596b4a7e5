import { centerOfMass, distance, featureCollection } from '@turf/turf';
import type { Feature, FeatureCollection } from 'geojson';
import type { Position } from '../geometry/geoJsonSchemas';
import { runMapshaper } from '../geometry/mapshaper';
import { fillGaps, removeSlivers } from '../geometry/morphology';
import { readPoliceDistricts, selectSubzones } from '../sources/boundaries';

// The subzones cover inland water and planned reclamation, and the police districts cover neither.
// These centroids select the parts of the difference that are water.
const WATER_CENTROIDS: Record<string, Position> = {
  'Lower Seletar Reservoir': [103.846, 1.41],
  'Mandai mudflat': [103.753, 1.441],
  'Marina Reservoir': [103.866, 1.291],
  'Punggol Reservoir': [103.886, 1.411],
  'Seletar estuary': [103.865, 1.424],
  'Serangoon Reservoir': [103.922, 1.399],
  'Simpang shore': [103.852, 1.449],
  'Sungei Buloh': [103.726, 1.448],
  'Sungei Jurong': [103.728, 1.312],
  'Sungei Khatib Bongsu': [103.851, 1.436],
  'Sungei Pandan': [103.753, 1.305],
};
const CENTROID_TOLERANCE_KM = 0.45;

/** Islands that the police districts omit, and that would otherwise count as water. */
const OMITTED_ISLAND_SUBZONES = ['CONEY ISLAND', 'PULAU SELETAR'];

const MAX_BOUNDARY_GAP_METERS = 6;
const MIN_WATER_WIDTH_METERS = 22;
const MAX_JETTY_WIDTH_METERS = 44;
const MIN_WATER_SQUARE_METERS = 40_000;
const MIN_ISLAND_SQUARE_METERS = 8000;

async function mergeDistricts(districts: FeatureCollection): Promise<FeatureCollection> {
  const outline = await runMapshaper(districts, ['-dissolve', '-simplify dp interval=0.5']);
  return fillGaps(outline, MAX_BOUNDARY_GAP_METERS);
}

async function findWaterCandidates(
  outline: FeatureCollection,
  subzones: FeatureCollection,
): Promise<Feature[]> {
  const policeOutline = await mergeDistricts(await readPoliceDistricts());
  const islands = selectSubzones(subzones, OMITTED_ISLAND_SUBZONES);
  const largePartCommands = ['-explode', `-filter "this.area > ${MIN_WATER_SQUARE_METERS}"`];
  const difference = await runMapshaper(
    outline,
    ['-erase policeOutline.json', '-erase islands.json', ...largePartCommands],
    { policeOutline, islands },
  );
  const candidates = await runMapshaper(removeSlivers(difference, MIN_WATER_WIDTH_METERS), largePartCommands);
  return candidates.features;
}

function selectWater(candidates: Feature[]): FeatureCollection {
  const waterBodies = Object.entries(WATER_CENTROIDS).map(([name, centroid]) => {
    const waterBody = candidates.find(
      (candidate) => distance(centerOfMass(candidate), centroid) < CENTROID_TOLERANCE_KM,
    );
    if (waterBody === undefined) {
      throw new Error(`No candidate has its centroid within ${CENTROID_TOLERANCE_KM} km of "${name}"`);
    }
    return waterBody;
  });
  return fillGaps(featureCollection(waterBodies), MAX_JETTY_WIDTH_METERS);
}

export async function buildSingaporeLand(subzones: FeatureCollection): Promise<FeatureCollection> {
  const outline = await mergeDistricts(subzones);
  const water = selectWater(await findWaterCandidates(outline, subzones));
  return runMapshaper(
    outline,
    [
      '-erase water.json',
      '-explode',
      `-filter "this.area > ${MIN_ISLAND_SQUARE_METERS}"`,
      '-simplify dp interval=2 keep-shapes',
    ],
    { water },
  );
}
