import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

export const TILE_GAP = 6;

/** Divides `stripWidth` into as many whole tiles as fit. The last of them is the calendar button. */
export function getStripLayout(stripWidth: number): { tileWidth: number; visibleDateCount: number } {
  const tileCount = Math.floor((stripWidth + TILE_GAP) / (MIN_TOUCH_SIZE + TILE_GAP));
  return { tileWidth: (stripWidth + TILE_GAP) / tileCount - TILE_GAP, visibleDateCount: tileCount - 1 };
}
