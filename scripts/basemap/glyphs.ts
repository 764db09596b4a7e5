import { promisify } from 'node:util';
import fontnik from 'fontnik';
import { readPackageFile } from './sources/packageFile';

/** Figtree variants by the font name that a map style uses. */
export const FONT_VARIANTS = {
  FigtreeMedium: '500Medium',
  FigtreeSemiBold: '600SemiBold',
  FigtreeBold: '700Bold',
  FigtreeItalic: '500Medium_Italic',
};

const CODE_POINT_RANGES = [
  { start: 0x0000, end: 0x00ff }, // Basic Latin and Latin-1
  { start: 0x0100, end: 0x01ff }, // Latin Extended
  { start: 0x2000, end: 0x20ff }, // Dashes, curly quotes and the ellipsis
];

const renderRange = promisify(fontnik.range);

/**
 * Returns all ranges in one file, because MapLibre drops a whole tile when a range's file is missing.
 * Concatenated protocol buffers parse as one merged message.
 */
export async function renderGlyphs(variant: string): Promise<Buffer> {
  const font = readPackageFile(`@expo-google-fonts/figtree/${variant}/Figtree_${variant}.ttf`);
  const ranges = await Promise.all(CODE_POINT_RANGES.map((range) => renderRange({ font, ...range })));
  return Buffer.concat(ranges);
}
