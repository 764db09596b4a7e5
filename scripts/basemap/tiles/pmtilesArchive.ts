import { gzipSync } from 'node:zlib';
import { zxyToTileId } from 'pmtiles';
import { type DirectoryEntry, encodeDirectory } from './pmtilesDirectory';
import { encodeHeader } from './pmtilesHeader';
import type { Coverage, Tile } from './tileset';

interface ArchiveContent {
  tiles: Tile[];
  coverage: Coverage;
  metadata: Record<string, unknown>;
}

/** Compresses `tiles` in tile ID order. Identical tiles, such as open sea, share one copy. */
function packTiles(tiles: Tile[]): { entries: DirectoryEntry[]; uniqueTiles: Buffer[] } {
  const sortedTiles = tiles
    .map(({ zoom, column, row, data }) => ({ tileId: zxyToTileId(zoom, column, row), data: gzipSync(data) }))
    .sort((first, second) => first.tileId - second.tileId);

  const entries: DirectoryEntry[] = [];
  const uniqueTiles: Buffer[] = [];
  const offsetsByContent = new Map<string, number>();
  let endOffset = 0;
  for (const { tileId, data } of sortedTiles) {
    const content = data.toString('base64');
    let byteOffset = offsetsByContent.get(content);
    if (byteOffset === undefined) {
      byteOffset = endOffset;
      offsetsByContent.set(content, byteOffset);
      uniqueTiles.push(data);
      endOffset += data.length;
    }
    entries.push({ tileId, byteOffset, byteLength: data.length });
  }
  return { entries, uniqueTiles };
}

/**
 * Encodes vector tiles as a PMTiles version 3 archive without leaf directories.
 * The `pmtiles` package only reads archives, and npm offers no usable writer.
 */
export function encodePmtilesArchive({ tiles, coverage, metadata }: ArchiveContent): Buffer {
  const { entries, uniqueTiles } = packTiles(tiles);
  const directorySection = gzipSync(encodeDirectory(entries));
  const metadataSection = gzipSync(JSON.stringify(metadata));
  const tileDataSection = Buffer.concat(uniqueTiles);
  const layout = {
    directoryBytes: directorySection.length,
    metadataBytes: metadataSection.length,
    tileDataBytes: tileDataSection.length,
    tileCount: entries.length,
    uniqueTileCount: uniqueTiles.length,
  };
  return Buffer.concat([encodeHeader(layout, coverage), directorySection, metadataSection, tileDataSection]);
}
