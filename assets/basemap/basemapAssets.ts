import FigtreeBold from './glyphs/FigtreeBold.pbf';
import FigtreeItalic from './glyphs/FigtreeItalic.pbf';
import FigtreeMedium from './glyphs/FigtreeMedium.pbf';
import FigtreeSemiBold from './glyphs/FigtreeSemiBold.pbf';
import singaporeTiles from './singapore.pmtiles';

/** A value for `text-font` in a map style. */
export type BasemapFontName = 'FigtreeMedium' | 'FigtreeSemiBold' | 'FigtreeBold' | 'FigtreeItalic';

export const BASEMAP_TILES: number = singaporeTiles;

export const BASEMAP_GLYPHS: Record<BasemapFontName, number> = {
  FigtreeMedium,
  FigtreeSemiBold,
  FigtreeBold,
  FigtreeItalic,
};
