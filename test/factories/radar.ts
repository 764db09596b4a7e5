import sharp from 'sharp';
import type { RadarGrid } from '../../core/alerts/radarGrid';
import { FEED_RADAR_COLORS } from '../../server/radar/feedColorScale';
import { RADAR_BOUNDS } from './coordinates';
import { NOON_MS } from './weather';

/** `rows` holds intensity levels, north first. */
export function createRadarGrid(rows: number[][], overrides: Partial<RadarGrid> = {}): RadarGrid {
  const levels = Uint8Array.from(rows.flat());
  const height = rows.length;
  return {
    width: levels.length / height,
    height,
    levels,
    timeMs: NOON_MS,
    bounds: RADAR_BOUNDS,
    ...overrides,
  };
}

/** Encodes `rows` in the feed's colour scale. */
export function createFeedPng(rows: number[][]): Promise<Buffer> {
  const { width, height } = createRadarGrid(rows);
  const hexPixels = rows
    .flat()
    .map((level) => (level === 0 ? '00000000' : `${FEED_RADAR_COLORS[level - 1].slice(1)}ff`));
  return sharp(Buffer.from(hexPixels.join(''), 'hex'), { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

export function createSolidPng(color: string, sizePixels: number): Promise<Buffer> {
  return sharp({ create: { width: sizePixels, height: sizePixels, channels: 4, background: color } })
    .png()
    .toBuffer();
}
