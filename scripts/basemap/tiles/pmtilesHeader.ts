import { Compression, TileType } from 'pmtiles';
import type { Coverage } from './tileset';

const FORMAT_VERSION = 3;
const HEADER_BYTES = 127;
/** A reader expects the header and the root directory within the first 16 KiB. */
const MAX_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;
const UNITS_PER_DEGREE = 1e7;

const FIELD_OFFSETS = {
  version: 7,
  rootDirectory: 8,
  metadata: 24,
  leafDirectories: 40,
  tileData: 56,
  addressedTileCount: 72,
  entryCount: 80,
  uniqueTileCount: 88,
  isClustered: 96,
  internalCompression: 97,
  tileCompression: 98,
  tileType: 99,
  minZoom: 100,
  maxZoom: 101,
  southWest: 102,
  northEast: 110,
  centerZoom: 118,
  center: 119,
};

interface ArchiveLayout {
  directoryBytes: number;
  metadataBytes: number;
  tileDataBytes: number;
  tileCount: number;
  uniqueTileCount: number;
}

function writeLayout(header: Buffer, layout: ArchiveLayout): void {
  const sectionsInFileOrder = [
    { fieldOffset: FIELD_OFFSETS.rootDirectory, byteLength: layout.directoryBytes },
    { fieldOffset: FIELD_OFFSETS.metadata, byteLength: layout.metadataBytes },
    { fieldOffset: FIELD_OFFSETS.leafDirectories, byteLength: 0 },
    { fieldOffset: FIELD_OFFSETS.tileData, byteLength: layout.tileDataBytes },
  ];
  let sectionOffset = HEADER_BYTES;
  for (const { fieldOffset, byteLength } of sectionsInFileOrder) {
    const lengthFieldOffset = header.writeBigUInt64LE(BigInt(sectionOffset), fieldOffset);
    header.writeBigUInt64LE(BigInt(byteLength), lengthFieldOffset);
    sectionOffset += byteLength;
  }
  header.writeBigUInt64LE(BigInt(layout.tileCount), FIELD_OFFSETS.addressedTileCount);
  header.writeBigUInt64LE(BigInt(layout.tileCount), FIELD_OFFSETS.entryCount);
  header.writeBigUInt64LE(BigInt(layout.uniqueTileCount), FIELD_OFFSETS.uniqueTileCount);
}

function writePosition(header: Buffer, longitude: number, latitude: number, fieldOffset: number): void {
  const latitudeFieldOffset = header.writeInt32LE(Math.round(longitude * UNITS_PER_DEGREE), fieldOffset);
  header.writeInt32LE(Math.round(latitude * UNITS_PER_DEGREE), latitudeFieldOffset);
}

function writeCoverage(header: Buffer, { bounds, minZoom, maxZoom }: Coverage): void {
  const [west, south, east, north] = bounds;
  header.writeUInt8(minZoom, FIELD_OFFSETS.minZoom);
  header.writeUInt8(maxZoom, FIELD_OFFSETS.maxZoom);
  header.writeUInt8(Math.round((minZoom + maxZoom) / 2), FIELD_OFFSETS.centerZoom);
  writePosition(header, west, south, FIELD_OFFSETS.southWest);
  writePosition(header, east, north, FIELD_OFFSETS.northEast);
  writePosition(header, (west + east) / 2, (south + north) / 2, FIELD_OFFSETS.center);
}

export function encodeHeader(layout: ArchiveLayout, coverage: Coverage): Buffer {
  if (layout.directoryBytes > MAX_DIRECTORY_BYTES) {
    throw new Error(
      `directoryBytes must be at most ${MAX_DIRECTORY_BYTES}, received ${layout.directoryBytes}`,
    );
  }
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles');
  header.writeUInt8(FORMAT_VERSION, FIELD_OFFSETS.version);
  header.writeUInt8(1, FIELD_OFFSETS.isClustered);
  header.writeUInt8(Compression.Gzip, FIELD_OFFSETS.internalCompression);
  header.writeUInt8(Compression.Gzip, FIELD_OFFSETS.tileCompression);
  header.writeUInt8(TileType.Mvt, FIELD_OFFSETS.tileType);
  writeLayout(header, layout);
  writeCoverage(header, coverage);
  return header;
}
