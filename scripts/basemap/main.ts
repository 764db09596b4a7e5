import { mkdir, writeFile } from 'node:fs/promises';
import { FONT_VARIANTS, renderGlyphs } from './glyphs';
import { buildSourceLayers } from './layers/sourceLayers';
import { readTerritory } from './sources/territory';
import { encodePmtilesArchive } from './tiles/pmtilesArchive';
import { createTilesetMetadata, TILESET_COVERAGE } from './tiles/tileset';
import { createVectorTiles } from './tiles/vectorTiles';

const PROJECT_ROOT_URL = new URL('../../', import.meta.url);

async function writeOutput(relativePath: string, content: Buffer | string): Promise<void> {
  const fileUrl = new URL(relativePath, PROJECT_ROOT_URL);
  await mkdir(new URL('.', fileUrl), { recursive: true });
  await writeFile(fileUrl, content);
  console.log(`${relativePath}: ${Buffer.byteLength(content)} bytes`);
}

const territory = readTerritory();
await writeOutput('core/geography/singaporeTerritory.json', `${JSON.stringify(territory)}\n`);

const sourceLayers = await buildSourceLayers(territory);
const archive = encodePmtilesArchive({
  tiles: createVectorTiles(sourceLayers, TILESET_COVERAGE),
  coverage: TILESET_COVERAGE,
  metadata: createTilesetMetadata(Object.keys(sourceLayers)),
});
await writeOutput('assets/basemap/singapore.pmtiles', archive);

for (const [fontName, variant] of Object.entries(FONT_VARIANTS)) {
  await writeOutput(`assets/basemap/glyphs/${fontName}.pbf`, await renderGlyphs(variant));
}
