import { MINUTE_MS } from '../time/durations';

export const RADAR_FRAME_INTERVAL_MS = 5 * MINUTE_MS;
export const RADAR_SLOT_COUNT = 6;

interface RadarColorStop {
  /** The lowest radar intensity level, from 1 to 33, that is drawn in this colour. */
  minimumLevel: number;
  color: string;
  opacity: number;
}

/** The server draws radar images with these stops, and the app draws its legend with them. */
export const RADAR_COLOR_STOPS: readonly RadarColorStop[] = [
  { minimumLevel: 2, color: '#8FDCF5', opacity: 0.6 },
  { minimumLevel: 5, color: '#4FC3F0', opacity: 1 },
  { minimumLevel: 9, color: '#2193DB', opacity: 1 },
  { minimumLevel: 14, color: '#1560B8', opacity: 1 },
  { minimumLevel: 19, color: '#F7C948', opacity: 1 },
  { minimumLevel: 24, color: '#F2803A', opacity: 1 },
  { minimumLevel: 28, color: '#DC3A4E', opacity: 1 },
  { minimumLevel: 31, color: '#A12A9B', opacity: 1 },
];
