import { type RainData, selectUsableRainData } from '../../core/alerts/rainObservation';
import type { HotspotCount, RegionIndex } from '../../core/weather/schemas';
import type { WeatherSources } from '../feed/weatherFeed';

/** The weather that the alert rules read. It stays the same for a whole cycle. */
export interface AlertConditions {
  nowMs: number;
  rainData: RainData;
  regions: RegionIndex[];
  hotspots: HotspotCount | undefined;
}

export function getAlertConditions(sources: WeatherSources, nowMs: number): AlertConditions {
  const newestFrame = sources.radar.getSnapshot().records.at(-1);
  return {
    nowMs,
    rainData: selectUsableRainData(sources.rainfall.getSnapshot().records, newestFrame?.grid, nowMs),
    regions: sources.regions.getSnapshot().records,
    hotspots: sources.hotspots.getSnapshot().records[0],
  };
}
