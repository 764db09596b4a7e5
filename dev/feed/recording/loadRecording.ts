import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  type HotspotCount,
  hotspotCountSchema,
  type HourlyForecast,
  hourlyForecastSchema,
  type NowcastArea,
  nowcastAreaSchema,
  radarFrameSchema,
  type RegionIndex,
  regionIndexSchema,
  type StationReading,
  stationReadingSchema,
} from '../../../core/weather/schemas';
import { formatValidationError } from '../../../server/formatValidationError';
import { readJsonFile } from './readJsonFile';

/** `file` is a PNG's path relative to the recording's directory. */
const recordedFrameSchema = radarFrameSchema
  .pick({ time: true, bounds: true })
  .extend({ file: z.string().min(1) });

/** Each list holds the valid records of the JSON file of the same name. It is empty without that file. */
export interface Recording {
  directory: string;
  radar: z.infer<typeof recordedFrameSchema>[];
  readings: StationReading[];
  regions: RegionIndex[];
  nowcast: NowcastArea[];
  hourly: HourlyForecast[];
  hotspots: HotspotCount[];
}

/** Skips a malformed record with a warning, as the server does. */
function readRecords<Item>(filePath: string, recordSchema: z.ZodType<Item>): Item[] {
  if (!existsSync(filePath)) {
    return [];
  }
  return readJsonFile(filePath, z.array(z.unknown())).flatMap((record, index) => {
    const result = recordSchema.safeParse(record);
    if (!result.success) {
      console.warn(`Skipped record ${index} of "${filePath}": ${formatValidationError(result.error)}`);
      return [];
    }
    return [result.data];
  });
}

export function loadRecording(directory: string): Recording {
  if (!existsSync(directory)) {
    throw new Error(`Recording directory "${directory}" does not exist`);
  }
  return {
    directory,
    radar: readRecords(path.join(directory, 'radar.json'), recordedFrameSchema),
    readings: readRecords(path.join(directory, 'readings.json'), stationReadingSchema),
    regions: readRecords(path.join(directory, 'regions.json'), regionIndexSchema),
    nowcast: readRecords(path.join(directory, 'nowcast.json'), nowcastAreaSchema),
    hourly: readRecords(path.join(directory, 'hourly.json'), hourlyForecastSchema),
    hotspots: readRecords(path.join(directory, 'hotspots.json'), hotspotCountSchema),
  };
}
