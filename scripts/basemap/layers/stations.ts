import { distance, featureCollection, point } from '@turf/turf';
import type { FeatureCollection } from 'geojson';
import type { Label } from '../labels/label';
import { formatLabelName } from '../labels/labelName';
import type { MrtStation } from '../sources/mrtStations';

const DUPLICATE_LABEL_RADIUS_KM = 1.5;

/** `labelled` is false for a station whose name a nearby area label already shows. */
export function buildStations(stations: MrtStation[], areaLabels: Label[]): FeatureCollection {
  const points = stations.map((station) => {
    const name = formatLabelName(station.name);
    const hasDuplicateLabel = areaLabels.some(
      (label) =>
        label.name === name && distance(label.position, station.position) < DUPLICATE_LABEL_RADIUS_KM,
    );
    return point(station.position, {
      name,
      rank: station.isInterchange ? 1 : 2,
      labelled: !hasDuplicateLabel,
    });
  });
  return featureCollection(points);
}
