import { PMTiles } from 'pmtiles';

/** Opens an archive in memory with the reference PMTiles reader. */
export function openArchive(archive: Buffer): PMTiles {
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: Uint8Array.from(archive.subarray(offset, offset + length)).buffer,
    }),
  });
}
