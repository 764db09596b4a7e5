import { featureCollection, lineString } from '@turf/turf';
import type { Feature, FeatureCollection } from 'geojson';
import { createCurve, type CurveEndpoint } from '../geometry/curves';
import { runMapshaper } from '../geometry/mapshaper';
import type { MrtStation } from '../sources/mrtStations';

/** CGL is the East-West Line's branch to Changi Airport. */
const LINE_CODES = ['NSL', 'EWL', 'CGL', 'NEL', 'CCL', 'DTL'];

function createLineSegments(stations: MrtStation[], lineCode: string): Feature[] {
  function findAdjacentStations({ connections }: MrtStation): MrtStation[] {
    const names = connections.filter(({ line }) => line === lineCode).map(({ station }) => station);
    return stations.filter(({ name }) => names.includes(name));
  }

  function createEndpoint(station: MrtStation, oppositeStation: MrtStation): CurveEndpoint {
    const onwardStations = findAdjacentStations(station).filter((adjacent) => adjacent !== oppositeStation);
    return { position: station.position, continuations: onwardStations.map(({ position }) => position) };
  }

  return stations.flatMap((start) =>
    findAdjacentStations(start)
      // Both stations list a connection; the name order keeps one of the two.
      .filter((end) => start.name < end.name)
      .map((end) => createCurve(createEndpoint(start, end), createEndpoint(end, start)))
      .map((curve) => lineString(curve, { line: lineCode })),
  );
}

/** Draws each line as a curve through its stations, because nearest-mrt's track geometry has no stated source. */
export function buildRail(stations: MrtStation[]): Promise<FeatureCollection> {
  const segments = LINE_CODES.flatMap((lineCode) => createLineSegments(stations, lineCode));
  return runMapshaper(featureCollection(segments), ['-dissolve line']);
}
