import type { RainState } from '../../core/bookmarks/bookmark';
import type { Coordinate } from '../../core/geography/coordinate';
import type { NowcastArea } from '../../core/weather/schemas';

export const RAIN_STATE_LABELS: Record<RainState, string> = {
  raining: 'Raining',
  dry: 'Dry',
  unknown: 'No data',
};
export const NO_NOWCAST_TEXT = 'No nowcast';

/** Returns "Near Bishan", or the coordinates when no nowcast areas are loaded. */
export function formatVicinity({ lat, lon }: Coordinate, nearestArea: NowcastArea | undefined): string {
  return nearestArea ? `Near ${nearestArea.area}` : `${lat.toFixed(3)}° N, ${lon.toFixed(3)}° E`;
}
