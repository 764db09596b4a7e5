import sharp from 'sharp';
import type { LevelGrid } from '../../core/alerts/radarGrid';
import { FEED_RADAR_COLORS } from './feedColorScale';
import { transformLevelGrid } from './transformLevelGrid';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const MAX_PIXEL_COUNT = 1024 * 1024;
const MEDIAN_WINDOW_SIZE = 3;

const LEVEL_BY_RGB = new Map(
  FEED_RADAR_COLORS.map((color, index) => [parseInt(color.slice(1), 16), index + 1]),
);

function getPixelLevel(rgbaPixels: Buffer, pixelIndex: number): number {
  const offset = pixelIndex * 4;
  if (rgbaPixels[offset + 3] === 0) {
    return 0;
  }
  const level = LEVEL_BY_RGB.get(rgbaPixels.readUIntBE(offset, 3));
  // An image with other colours, such as a maintenance notice, shows neither rain nor its absence.
  if (level === undefined) {
    throw new Error(`Colour #${rgbaPixels.toString('hex', offset, offset + 3)} is not in the radar scale`);
  }
  return level;
}

/** Converts a PNG in the feed's colour scale to despeckled intensity levels. */
export async function decodeRadarImage(png: Buffer): Promise<LevelGrid> {
  if (!png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    throw new Error('The radar image has no PNG signature');
  }
  const { data, info } = await sharp(png, { limitInputPixels: MAX_PIXEL_COUNT, ignoreIcc: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const levels = new Uint8Array(width * height).map((_, pixelIndex) => getPixelLevel(data, pixelIndex));
  return transformLevelGrid({ width, height, levels }, (image) => image.median(MEDIAN_WINDOW_SIZE));
}
