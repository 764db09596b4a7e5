import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TileType } from 'pmtiles';
import { expect, test } from 'vitest';
import { listTileAddresses } from '../../../scripts/basemap/tiles/tileAddresses';
import { TILESET_COVERAGE } from '../../../scripts/basemap/tiles/tileset';
import { openArchive } from './openArchive';

const archive = openArchive(readFileSync(path.join(__dirname, '../../../assets/basemap/singapore.pmtiles')));

test('holds vector tiles from zoom 6 to 12', async () => {
  expect(await archive.getHeader()).toMatchObject({ tileType: TileType.Mvt, minZoom: 6, maxZoom: 12 });
});

test('declares its source layers', async () => {
  expect(await archive.getMetadata()).toMatchObject({
    vector_layers: [
      { id: 'neighbour-land' },
      { id: 'singapore-land' },
      { id: 'landuse' },
      { id: 'district-lines' },
      { id: 'rail' },
      { id: 'stations' },
      { id: 'runways' },
      { id: 'labels' },
    ],
  });
});

test('credits OpenStreetMap', async () => {
  expect(await archive.getMetadata()).toMatchObject({
    attribution: expect.stringContaining('© OpenStreetMap contributors'),
  });
});

test('has a tile at every address of its coverage', async () => {
  const addresses = listTileAddresses(TILESET_COVERAGE);

  const tiles = await Promise.all(
    addresses.map(({ zoom, column, row }) => archive.getZxy(zoom, column, row)),
  );

  expect(tiles).toHaveLength(1232);
  expect(tiles).not.toContain(undefined);
});

test.each([
  { name: 'Jurong East', column: 3228, row: 2032 },
  { name: 'Raffles Place', column: 3229, row: 2033 },
  { name: 'Johor Bahru', column: 3228, row: 2031 },
])('names $name in tile 12/$column/$row', async ({ name, column, row }) => {
  const tile = await archive.getZxy(12, column, row);

  expect(new TextDecoder().decode(tile?.data)).toContain(name);
});
