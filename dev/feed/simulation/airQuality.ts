import { interpolateLinearly } from '../../../core/arithmetic';
import { DAY_MS, floorToInterval, HOUR_MS } from '../../../core/time/durations';
import { formatTimestamp, getSingaporeDate, getStartOfDayMs } from '../../../core/time/singaporeTime';
import { REGIONS } from '../../../core/weather/regions';
import { type HotspotCount, type RegionIndex, regionKeySchema } from '../../../core/weather/schemas';
import { HOTSPOT_PUBLICATION_DELAY_MS } from '../feedSources';
import { getInstability } from './convection';
import { sampleLocalNoise } from './noise';

/** Stormy spells clean the air. PSI stays below the alert threshold. */
export function simulateRegions(nowMs: number): RegionIndex[] {
  const timeMs = floorToInterval(nowMs, HOUR_MS);
  const instability = getInstability(timeMs);
  return regionKeySchema.options.map((region) => {
    const variation = sampleLocalNoise(REGIONS[region], timeMs, 2 * DAY_MS);
    return {
      region,
      psi24h: Math.round(interpolateLinearly(62, 44, instability) + 9 * variation),
      psi1h: null,
      pm25_1h: Math.round(interpolateLinearly(22, 11, instability) + 6 * variation),
      timestamp: formatTimestamp(timeMs),
    };
  });
}

/** The count stays below the alert threshold. */
export function simulateHotspots(nowMs: number): HotspotCount {
  const date = getSingaporeDate(nowMs - HOTSPOT_PUBLICATION_DELAY_MS);
  const instability = getInstability(getStartOfDayMs(date));
  return { date, region: 'Sumatra', count: Math.round(interpolateLinearly(70, 4, instability)) };
}
