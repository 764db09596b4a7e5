import type { Coordinate } from '../core/geography/coordinate';

/** The order that MapLibre and GeoJSON use. */
export type LonLat = [lon: number, lat: number];

export function convertToLonLat({ lat, lon }: Coordinate): LonLat {
  return [lon, lat];
}

export function convertToCoordinate([lon, lat]: LonLat): Coordinate {
  return { lat, lon };
}
