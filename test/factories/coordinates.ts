import type { Bounds } from '../../core/geography/coordinate';

export const JOHOR_BAHRU = { lat: 1.4655, lon: 103.7578 };
export const BEDOK_JETTY = { lat: 1.3063, lon: 103.9418 };
export const CHANGI = { lat: 1.3678, lon: 103.9823 };

export const RADAR_BOUNDS: Bounds = [1.156, 103.565, 1.475, 104.13];

/** Tuas, Pulau Tekong, Sembawang and Pulau Semakau. */
export const ISLAND_EXTREMES = [
  { lat: 1.29, lon: 103.61 },
  { lat: 1.41, lon: 104.08 },
  { lat: 1.47, lon: 103.82 },
  { lat: 1.19, lon: 103.77 },
];
