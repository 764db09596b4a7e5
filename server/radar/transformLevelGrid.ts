import sharp, { type Sharp } from 'sharp';
import type { LevelGrid } from '../../core/alerts/radarGrid';

// Each frame is processed once, so the libvips operation cache would only retain memory.
sharp.cache(false);

/** Applies the sharp operations of `transform` to the levels, as a greyscale image. */
export async function transformLevelGrid(
  { width, height, levels }: LevelGrid,
  transform: (image: Sharp) => Sharp,
): Promise<LevelGrid> {
  const { data, info } = await transform(sharp(levels, { raw: { width, height, channels: 1 } }))
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, levels: data };
}
