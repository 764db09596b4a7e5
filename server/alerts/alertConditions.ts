import { type RainData, selectUsableRainData } from '../../core/alerts/rainObservation';
import type { HotspotCount, RegionIndex } from '../../core/weather/schemas';
import { pollSources } from '../feed/feedSource';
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

export async function pollAlertConditions(sources: WeatherSources, nowMs: number): Promise<AlertConditions> {
  await pollSources([sources.rainfall, sources.radar, sources.regions, sources.hotspots]);
  return getAlertConditions(sources, nowMs);
}
