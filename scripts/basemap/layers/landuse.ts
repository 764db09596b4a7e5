import { feature, featureCollection } from '@turf/turf';
import type { FeatureCollection } from 'geojson';
import { runMapshaper } from '../geometry/mapshaper';
import { selectSubzones } from '../sources/boundaries';

// No source has land use, so whole subzones are classified by what covers most of them.
const SUBZONE_NAMES_BY_KIND = {
  green: [
    'CENTRAL WATER CATCHMENT',
    'CONEY ISLAND',
    'EAST COAST',
    'FORT CANNING',
    'ISTANA NEGARA',
    'LIM CHU KANG',
    'MANDAI WEST',
    'MARINA EAST',
    'MARINA EAST (MP)',
    'MARINA SOUTH',
    'NATURE RESERVE',
    'NORTH-EASTERN ISLANDS',
    'PASIR RIS PARK',
    'PULAU SELETAR',
    'SEMAKAU',
    'SIMPANG NORTH',
    'SIMPANG SOUTH',
    'SOUTHERN GROUP',
    'SUDONG',
    'TANJONG IRAU',
    'TYERSALL',
    'WESTERN WATER CATCHMENT',
  ],
  airport: ['CHANGI AIRPORT', 'PLAB', 'SELETAR AEROSPACE PARK'],
};

export function buildLanduse(
  subzones: FeatureCollection,
  land: FeatureCollection,
): Promise<FeatureCollection> {
  const classifiedSubzones = Object.entries(SUBZONE_NAMES_BY_KIND).flatMap(([kind, names]) =>
    selectSubzones(subzones, names).features.map(({ geometry }) => feature(geometry, { kind })),
  );
  return runMapshaper(featureCollection(classifiedSubzones), ['-dissolve kind', '-clip land.json'], { land });
}
