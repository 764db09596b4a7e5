import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { formatMegabytes, listBundleFailures } from './bundleRules';
import { ROOT_DIRECTORY, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const PLACEHOLDER_API_URL = 'https://api.raintree.invalid';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

console.log('Exporting the production bundles…');
runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], ROOT_DIRECTORY, {
  EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL,
});

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, { bundle: bundlePath }] of Object.entries(fileMetadata)) {
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  const modulePaths = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`)).sources;
  console.log(`${platform}: ${formatMegabytes(sizeBytes)} of Hermes bytecode, ${modulePaths.length} modules`);
  for (const failure of listBundleFailures({ platform, sizeBytes, modulePaths })) {
    console.error(failure);
    process.exitCode = 1;
  }
}
