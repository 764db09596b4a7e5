import sharp from 'sharp';
import { createSequence, interpolateLinearly } from '../../../core/arithmetic';
import type { Bounds } from '../../../core/geography/coordinate';
import { floorToInterval } from '../../../core/time/durations';
import { RADAR_FRAME_INTERVAL_MS, RADAR_SLOT_COUNT } from '../../../core/weather/radarScale';
import { FEED_RADAR_COLORS } from '../../../server/radar/feedColorScale';
import type { SourceRadarFrame } from '../feedSources';
import { RAIN_MODELS, type RainField, type RainMode } from './rainModel';

const RADAR_BOUNDS: Bounds = [1.156, 103.565, 1.475, 104.13];
const IMAGE_FORMAT = { width: 217, height: 120, channels: 4 } as const;
const TRANSPARENT_RGBA = 0;
const RGBA_BY_LEVEL = [
  TRANSPARENT_RGBA,
  ...FEED_RADAR_COLORS.map((color) => parseInt(`${color.slice(1)}FF`, 16)),
];

function renderRadarImage(rainField: RainField): Promise<Buffer> {
  const [south, west, north, east] = RADAR_BOUNDS;
  const { width, height, channels } = IMAGE_FORMAT;
  const pixels = Buffer.alloc(width * height * channels);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const level = rainField({
        lat: interpolateLinearly(north, south, (row + 0.5) / height),
        lon: interpolateLinearly(west, east, (column + 0.5) / width),
      });
      pixels.writeUInt32BE(RGBA_BY_LEVEL[level] ?? TRANSPARENT_RGBA, (row * width + column) * channels);
    }
  }
  return sharp(pixels, { raw: IMAGE_FORMAT }).png().toBuffer();
}

export function simulateRadarFrames(rainMode: RainMode, nowMs: number): SourceRadarFrame[] {
  const newestTimeMs = floorToInterval(nowMs, RADAR_FRAME_INTERVAL_MS);
  return createSequence(newestTimeMs, -RADAR_FRAME_INTERVAL_MS, RADAR_SLOT_COUNT)
    .reverse()
    .map((timeMs) => ({
      timeMs,
      bounds: RADAR_BOUNDS,
      imageName: rainMode,
      loadImage: () => renderRadarImage(RAIN_MODELS[rainMode](timeMs)),
    }));
}
