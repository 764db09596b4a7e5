import { File } from 'expo-file-system';
import { BASEMAP_GLYPHS, BASEMAP_TILES } from '../../../assets/basemap/basemapAssets';
import { getAssetFileUri } from '../../getAssetFileUri';
import type { BasemapUrls } from '../../map';
import { ensureCacheDirectory } from '../storage';

/** MapLibre Native needs file:// URLs: `pmtiles://asset://` crashes on Android. */
export async function loadBasemap(): Promise<BasemapUrls> {
  // Android renames assets to a hash, so the glyph files are copied to names that a URL template can address.
  const glyphDirectory = ensureCacheDirectory('glyphs');
  await Promise.all(
    Object.entries(BASEMAP_GLYPHS).map(async ([fontName, assetModule]) => {
      const assetFile = new File(await getAssetFileUri(assetModule));
      await assetFile.copy(new File(glyphDirectory, `${fontName}.pbf`), { overwrite: true });
    }),
  );
  return {
    tilesUrl: `pmtiles://${await getAssetFileUri(BASEMAP_TILES)}`,
    // One file holds all of a font's ranges, so the template has no {range}.
    glyphsUrl: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}.pbf`,
  };
}
