const TILE_SIZE = 512;

/** This close to the equator, Web Mercator scales latitude and longitude alike to within 0.1%. */
export function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}
