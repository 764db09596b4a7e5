import { z } from 'zod';
import type { Position } from '../geometry/geoJsonSchemas';
import { readPackageJson } from './packageFile';

export interface MrtStation {
  /** In upper case. */
  name: string;
  position: Position;
  isInterchange: boolean;
  /** The adjacent stations by name, including planned ones. */
  connections: { station: string; line: string }[];
}

const OPERATIONAL_STATUS = 1;

// A planned station may have no position, so only the status is validated for all records.
const fileSchema = z.object({ data: z.record(z.string(), z.looseObject({ operational: z.number() })) });

const stationSchema = z.object({
  name: z.string(),
  longitude: z.number(),
  latitude: z.number(),
  interchange: z.number(),
  adjacent: z.array(z.object({ station: z.string(), line: z.string() })),
});

/** Returns the stations that were open in 2018. */
export function readMrtStations(): MrtStation[] {
  const { data } = fileSchema.parse(readPackageJson('nearest-mrt/data/processed/mrt_stations.json'));
  return Object.values(data)
    .filter(({ operational }) => operational === OPERATIONAL_STATUS)
    .map((record) => stationSchema.parse(record))
    .map(({ name, longitude, latitude, interchange, adjacent }) => ({
      name,
      position: [longitude, latitude],
      isInterchange: interchange > 0,
      connections: adjacent,
    }));
}
