import { createLayerSources, type FeedSources } from '../feedSources';
import { simulateHotspots, simulateRegions } from './airQuality';
import { simulateDailyForecast, simulateHourlyForecast } from './forecasts';
import { simulateNowcast } from './nowcast';
import { simulateRadarFrames } from './radarFrames';
import { RAIN_MODELS, type RainMode } from './rainModel';
import { simulateReadings } from './readings';
import { simulateUv } from './uv';

/** Every source is a pure function of the time. */
export function createSimulatedSources(rainMode: RainMode): FeedSources {
  const rainModel = RAIN_MODELS[rainMode];
  return {
    ...createLayerSources((layer, nowMs) => simulateReadings(rainModel, layer, nowMs)),
    regions: simulateRegions,
    radar: (nowMs) => simulateRadarFrames(rainMode, nowMs),
    nowcast: (nowMs) => simulateNowcast(rainModel, nowMs),
    daily: (nowMs) => simulateDailyForecast(rainModel, nowMs),
    hourly: (nowMs) => simulateHourlyForecast(rainModel, nowMs),
    hotspots: simulateHotspots,
    uv: (nowMs) => simulateUv(rainModel, nowMs),
  };
}
