import type { Coverage, TileAddress } from './tileset';

function getColumn(longitude: number, zoom: number): number {
  const worldFraction = longitude / 360 + 0.5;
  return Math.floor(worldFraction * 2 ** zoom);
}

function getRow(latitude: number, zoom: number): number {
  const mercatorY = Math.atanh(Math.sin((latitude * Math.PI) / 180));
  const worldFraction = 0.5 - mercatorY / (2 * Math.PI);
  return Math.floor(worldFraction * 2 ** zoom);
}

/** Returns every Web Mercator tile that intersects the coverage. */
export function listTileAddresses({ bounds, minZoom, maxZoom }: Coverage): TileAddress[] {
  const [west, south, east, north] = bounds;
  const addresses: TileAddress[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    for (let column = getColumn(west, zoom); column <= getColumn(east, zoom); column++) {
      for (let row = getRow(north, zoom); row <= getRow(south, zoom); row++) {
        addresses.push({ zoom, column, row });
      }
    }
  }
  return addresses;
}
