export const BASEMAP_SOURCE_ID = 'basemap';

/** Returns the fields that tie a style layer to one layer of the bundled tiles. */
export function selectSourceLayer(sourceLayer: string): { source: string; 'source-layer': string } {
  return { source: BASEMAP_SOURCE_ID, 'source-layer': sourceLayer };
}
