import { feature, featureCollection } from '@turf/turf';
import type { FeatureCollection, GeoJSON } from 'geojson';
import mapshaper from 'mapshaper';
import { z } from 'zod';
import { geometrySchema } from './geoJsonSchemas';

const outputSchema = z.object({
  features: z.array(
    z.object({
      geometry: geometrySchema.nullable(),
      properties: z.record(z.string(), z.unknown()).nullable(),
    }),
  ),
});

/**
 * Applies mapshaper's `commands` to `input`. A command refers to an entry of `overlays` as `<key>.json`.
 * Intervals in a command are in metres, and areas in square metres.
 */
export async function runMapshaper(
  input: FeatureCollection,
  commands: string[],
  overlays: Record<string, GeoJSON> = {},
): Promise<FeatureCollection> {
  const inputFiles: Record<string, string> = {};
  for (const [name, geoJson] of Object.entries({ input, ...overlays })) {
    inputFiles[`${name}.json`] = JSON.stringify(geoJson);
  }
  const outputFiles = await mapshaper.applyCommands(
    `-quiet -i input.json ${commands.join(' ')} -o output.json geojson-type=FeatureCollection`,
    inputFiles,
  );
  const { features } = outputSchema.parse(JSON.parse(String(outputFiles['output.json'])));
  return featureCollection(
    features.flatMap(({ geometry, properties }) => (geometry === null ? [] : feature(geometry, properties))),
  );
}
