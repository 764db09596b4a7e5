import sharp from 'sharp';
import type { LevelGrid } from '../../core/alerts/radarGrid';
import { RADAR_COLOR_STOPS } from '../../core/weather/radarScale';
import { transformLevelGrid } from './transformLevelGrid';

/** The longer side of the image. It is a trade-off between smooth contours and the size of a refresh. */
const IMAGE_SIZE_PIXELS = 760;
const BLUR_SIGMA_PIXELS = 2.1;
/** Levels are multiplied to fill a byte, so that interpolation keeps fractions of a level. */
const STEPS_PER_LEVEL = 7;
const TRANSPARENT_RGBA = 0;

export interface RadarImage {
  png: Buffer;
  hasRain: boolean;
}

/** Returns 0xRRGGBBAA. */
function getLevelRgba(level: number): number {
  const stop = RADAR_COLOR_STOPS.findLast(({ minimumLevel }) => level >= minimumLevel);
  if (stop === undefined) {
    return TRANSPARENT_RGBA;
  }
  return parseInt(stop.color.slice(1), 16) * 256 + Math.round(stop.opacity * 255);
}

const RGBA_BY_STEP = Uint32Array.from({ length: 256 }, (_, step) =>
  getLevelRgba(Math.round(step / STEPS_PER_LEVEL)),
);

/** Interpolates the levels before colouring them, which gives smooth contours in a small palette PNG. */
export async function renderRadarImage(grid: LevelGrid): Promise<RadarImage> {
  const {
    width,
    height,
    levels: steps,
  } = await transformLevelGrid(
    { ...grid, levels: grid.levels.map((level) => level * STEPS_PER_LEVEL) },
    (image) =>
      image
        .resize(IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS, { fit: 'inside', kernel: 'nearest' })
        .blur(BLUR_SIGMA_PIXELS),
  );

  const pixels = new DataView(new ArrayBuffer(steps.length * 4));
  let hasRain = false;
  steps.forEach((step, pixelIndex) => {
    const rgba = RGBA_BY_STEP[step] ?? TRANSPARENT_RGBA;
    pixels.setUint32(pixelIndex * 4, rgba);
    hasRain ||= rgba !== TRANSPARENT_RGBA;
  });

  const png = await sharp(new Uint8Array(pixels.buffer), { raw: { width, height, channels: 4 } })
    .png({ palette: true, colours: 16, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
  return { png, hasRain };
}
