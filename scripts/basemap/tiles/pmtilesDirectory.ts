export interface DirectoryEntry {
  tileId: number;
  /** From the start of the tile data section. */
  byteOffset: number;
  byteLength: number;
}

const VARINT_BASE = 0x80;

/** Uses arithmetic, because a tile ID can exceed the 32 bits of JavaScript's bitwise operators. */
function encodeVarint(value: number): number[] {
  if (value < VARINT_BASE) {
    return [value];
  }
  return [VARINT_BASE + (value % VARINT_BASE), ...encodeVarint(Math.floor(value / VARINT_BASE))];
}

/** `entries` must be sorted by tile ID. */
export function encodeDirectory(entries: DirectoryEntry[]): Buffer {
  const tileIdDeltas = entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0));
  const runLengths = entries.map(() => 1);
  const byteLengths = entries.map(({ byteLength }) => byteLength);
  // The format reserves 0 for "directly after the previous entry".
  const byteOffsets = entries.map(({ byteOffset }) => byteOffset + 1);
  const values = [entries.length, ...tileIdDeltas, ...runLengths, ...byteLengths, ...byteOffsets];
  return Buffer.from(values.flatMap(encodeVarint));
}
