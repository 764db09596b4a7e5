import type { Coordinate } from '../geography/coordinate';
import type { RegionIndex, RegionKey } from './schemas';

/** The name and label point of each air quality region. */
export const REGIONS: Record<RegionKey, Coordinate & { name: string }> = {
  north: { name: 'North', lat: 1.41803, lon: 103.82 },
  south: { name: 'South', lat: 1.29587, lon: 103.82 },
  east: { name: 'East', lat: 1.35735, lon: 103.94 },
  west: { name: 'West', lat: 1.35735, lon: 103.7 },
  central: { name: 'Central', lat: 1.35735, lon: 103.82 },
};

/** The PSI layer shows the 1-hour value, or the 24-hour value where none is published. */
export function getLayerPsi({ psi1h, psi24h }: RegionIndex): { value: number; periodLabel: string } {
  return psi1h === null ? { value: psi24h, periodLabel: '24-hr' } : { value: psi1h, periodLabel: '1-hr' };
}
