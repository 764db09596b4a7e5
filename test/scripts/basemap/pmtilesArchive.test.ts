import type { PMTiles } from 'pmtiles';
import { expect, test } from 'vitest';
import { encodePmtilesArchive } from '../../../scripts/basemap/tiles/pmtilesArchive';
import { encodeHeader } from '../../../scripts/basemap/tiles/pmtilesHeader';
import type { Coverage, Tile } from '../../../scripts/basemap/tiles/tileset';
import { openArchive } from './openArchive';

const COVERAGE: Coverage = { bounds: [-10.5, -4, 20.5, 8], minZoom: 1, maxZoom: 20 };

function createTile(zoom: number, column: number, row: number, text: string): Tile {
  return { zoom, column, row, data: Buffer.from(text) };
}

function createArchive(tiles: Tile[], metadata: Record<string, unknown> = {}): PMTiles {
  return openArchive(encodePmtilesArchive({ tiles, coverage: COVERAGE, metadata }));
}

async function readTileText(archive: PMTiles, zoom: number, column: number, row: number) {
  const tile = await archive.getZxy(zoom, column, row);
  return tile && Buffer.from(tile.data).toString();
}

test('stores each tile at its address, whatever the input order', async () => {
  const archive = createArchive([
    createTile(3, 5, 2, 'third'),
    createTile(1, 1, 0, 'second'),
    createTile(1, 0, 1, 'first'),
  ]);

  expect(await readTileText(archive, 1, 0, 1)).toBe('first');
  expect(await readTileText(archive, 1, 1, 0)).toBe('second');
  expect(await readTileText(archive, 3, 5, 2)).toBe('third');
});

test('has no tile at the address after a stored one', async () => {
  const archive = createArchive([createTile(1, 0, 0, 'land')]);

  expect(await readTileText(archive, 1, 0, 1)).toBeUndefined();
});

test('stores a tile whose ID exceeds 32 bits', async () => {
  const archive = createArchive([createTile(20, 826_685, 520_349, 'street')]);

  expect(await readTileText(archive, 20, 826_685, 520_349)).toBe('street');
});

test('serves identical tiles from one stored copy', async () => {
  const archive = createArchive([
    createTile(1, 0, 0, 'sea'),
    createTile(1, 0, 1, 'land'),
    createTile(1, 1, 1, 'sea'),
  ]);

  expect(await archive.getHeader()).toMatchObject({ numAddressedTiles: 3, numTileContents: 2 });
  expect(await readTileText(archive, 1, 1, 1)).toBe('sea');
});

test('records the coverage in the header', async () => {
  const archive = createArchive([createTile(1, 0, 0, 'land')]);

  expect(await archive.getHeader()).toMatchObject({
    minLon: -10.5,
    minLat: -4,
    maxLon: 20.5,
    maxLat: 8,
    centerLon: 5,
    centerLat: 2,
    minZoom: 1,
    maxZoom: 20,
  });
});

test('stores the metadata', async () => {
  const archive = createArchive([createTile(1, 0, 0, 'land')], { attribution: '© Surveyors' });

  expect(await archive.getMetadata()).toEqual({ attribution: '© Surveyors' });
});

test('rejects a root directory that ends beyond the first 16 KiB', () => {
  const layout = {
    directoryBytes: 16_258,
    metadataBytes: 1,
    tileDataBytes: 1,
    tileCount: 1,
    uniqueTileCount: 1,
  };

  expect(() => encodeHeader(layout, COVERAGE)).toThrow(
    'directoryBytes must be at most 16257, received 16258',
  );
});
