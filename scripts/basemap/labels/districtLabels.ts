import type { FeatureCollection } from 'geojson';
import { z } from 'zod';
import { pointSchema, type Position } from '../geometry/geoJsonSchemas';
import { runMapshaper } from '../geometry/mapshaper';
import type { Label } from './label';
import { formatLabelName } from './labelName';

// The towns of rank 1 are spread over the island, so that they fit on a phone together.
const RANKED_TOWNS = [
  {
    rank: 1,
    names: [
      'Ang Mo Kio',
      'Bedok',
      'Changi',
      'Choa Chu Kang',
      'City',
      'Clementi',
      'Jurong West',
      'Punggol',
      'Tuas',
      'Woodlands',
      'Yishun',
    ],
  },
  {
    rank: 2,
    names: [
      'Bishan',
      'Bukit Batok',
      'Bukit Merah',
      'Bukit Panjang',
      'Bukit Timah',
      'Geylang',
      'Hougang',
      'Jurong East',
      'Lim Chu Kang',
      'Marine Parade',
      'Orchard',
      'Pasir Ris',
      'Queenstown',
      'Sembawang',
      'Sengkang',
      'Serangoon',
      'Tampines',
      'Toa Payoh',
    ],
  },
];
const DEFAULT_AREA_RANK = 3;
const SUBZONE_RANK = 4;

/** Planning names that residents do not use for an area. */
const UNLABELLED_AREA_PATTERN = /CHANGI BAY|ISLANDS|MUSEUM|SINGAPORE RIVER|STRAITS VIEW/;

const UNLABELLED_SUBZONE_PATTERNS = [
  // Planning terms and abbreviations
  /SUBZONE|GROUP|PLAB|SAFTI|S'PORE|[(\d]/,
  // Facilities
  /^PORT$|CITY TERMINALS|HOSPITAL/,
  // Islands; the large ones have fixed labels
  /ISLAND|SEMAKAU|SENTOSA|SUDONG/,
  // Subdivisions of a town
  / (NORTH|EAST|SOUTH|WEST|CENTRAL|TOWN CENTRE|STATION|IND ESTATE)$/,
];

/** Returns a position on land inside each district. */
async function findAnchors(
  subzones: FeatureCollection,
  land: FeatureCollection,
  nameProperty: 'area' | 'subzone',
): Promise<{ upperCaseName: string; position: Position }[]> {
  const commands = [`-dissolve ${nameProperty}`, '-clip land.json', '-points inner'];
  const { features } = await runMapshaper(subzones, commands, { land });
  return features.map(({ geometry, properties }) => ({
    upperCaseName: z.string().parse(properties?.[nameProperty]),
    position: pointSchema.parse(geometry).coordinates,
  }));
}

export async function createAreaLabels(
  subzones: FeatureCollection,
  land: FeatureCollection,
): Promise<Label[]> {
  const anchors = await findAnchors(subzones, land, 'area');
  return anchors
    .filter(({ upperCaseName }) => !UNLABELLED_AREA_PATTERN.test(upperCaseName))
    .map(({ upperCaseName, position }) => {
      const name = formatLabelName(upperCaseName);
      const rank = RANKED_TOWNS.find(({ names }) => names.includes(name))?.rank ?? DEFAULT_AREA_RANK;
      return { name, kind: name.endsWith('Catchment') ? 'nature' : 'town', rank, position };
    });
}

export async function createSubzoneLabels(
  subzones: FeatureCollection,
  land: FeatureCollection,
): Promise<Label[]> {
  const anchors = await findAnchors(subzones, land, 'subzone');
  return anchors
    .filter(
      ({ upperCaseName }) => !UNLABELLED_SUBZONE_PATTERNS.some((pattern) => pattern.test(upperCaseName)),
    )
    .map(({ upperCaseName, position }) => ({
      name: formatLabelName(upperCaseName),
      kind: 'subzone',
      rank: SUBZONE_RANK,
      position,
    }));
}
