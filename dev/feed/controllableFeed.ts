import type { Clock } from '../../core/time/clock';
import { RADAR_SLOT_COUNT } from '../../core/weather/radarScale';
import {
  type RegionIndex,
  type RegionKey,
  regionKeySchema,
  type StationLayerKey,
  type StationReading,
} from '../../core/weather/schemas';
import type { FeedContent, SourceFault } from './createFeedApp';
import { createLayerSources, type FeedSourceKey, type FeedSources } from './feedSources';
import type { RainMode } from './simulation/rainModel';
import { createSimulatedSources } from './simulation/simulatedSources';

type ReadingOverride = Partial<Pick<StationReading, 'value' | 'windDirectionDegrees'>>;
type RegionOverride = Partial<Pick<RegionIndex, 'psi24h' | 'psi1h' | 'pm25_1h'>>;

interface Overrides {
  rainMode: RainMode;
  radarFrameCount: number;
  radarDelayMs: number;
  readings: Partial<Record<`${StationLayerKey}/${string}`, ReadingOverride>>;
  regions: Partial<Record<RegionKey, RegionOverride>>;
  forecastsByArea: Record<string, string>;
  hotspots?: { count: number };
  uv?: { value: number };
}

function createDefaultOverrides(): Overrides {
  return {
    rainMode: 'simulated',
    radarFrameCount: RADAR_SLOT_COUNT,
    radarDelayMs: 0,
    readings: {},
    regions: {},
    forecastsByArea: {},
  };
}

/** The stand-in feed's content. An override takes precedence over a recording, and that over the simulation. */
export class ControllableFeed implements FeedContent {
  private overrides = createDefaultOverrides();

  readonly faults = new Map<FeedSourceKey, SourceFault>();

  readonly sources: FeedSources = {
    ...createLayerSources((layer, nowMs) =>
      this.baseSources[layer](nowMs).map((reading) => ({
        ...reading,
        ...this.overrides.readings[`${layer}/${reading.stationId}`],
      })),
    ),
    regions: (nowMs) =>
      this.baseSources.regions(nowMs).map((index) => ({ ...index, ...this.overrides.regions[index.region] })),
    radar: (timeMs) => {
      const { radarDelayMs, radarFrameCount } = this.overrides;
      const publishedUntilMs = this.clock.getNowMs() - radarDelayMs;
      const frames = this.baseSources.radar(Math.min(timeMs, publishedUntilMs));
      return frames.slice(Math.max(0, frames.length - radarFrameCount));
    },
    nowcast: (nowMs) =>
      this.baseSources.nowcast(nowMs).map((nowcast) => ({
        ...nowcast,
        forecast: this.overrides.forecastsByArea[nowcast.area] ?? nowcast.forecast,
      })),
    daily: (nowMs) => this.baseSources.daily(nowMs),
    hourly: (nowMs) => this.baseSources.hourly(nowMs),
    hotspots: (nowMs) => {
      const hotspots = this.baseSources.hotspots(nowMs);
      return hotspots && { ...hotspots, ...this.overrides.hotspots };
    },
    uv: (nowMs) => ({ ...this.baseSources.uv(nowMs), ...this.overrides.uv }),
  };

  constructor(
    private readonly clock: Clock,
    private readonly recordedSources: Partial<FeedSources> = {},
  ) {}

  private get baseSources(): FeedSources {
    return { ...createSimulatedSources(this.overrides.rainMode), ...this.recordedSources };
  }

  getOverrides(): Readonly<Overrides> {
    return this.overrides;
  }

  /** Every simulated source follows `rainMode`. Recorded sources do not. */
  setRainMode(rainMode: RainMode): void {
    this.overrides.rainMode = rainMode;
  }

  setRadarFrameCount(frameCount: number): void {
    this.overrides.radarFrameCount = frameCount;
  }

  setRadarDelay(delayMs: number): void {
    this.overrides.radarDelayMs = delayMs;
  }

  setReading(layer: StationLayerKey, stationId: string, override: ReadingOverride): void {
    const readings = this.sources[layer](this.clock.getNowMs());
    if (!readings.some((reading) => reading.stationId === stationId)) {
      throw new Error(`stationId must be a station of the ${layer} layer, received "${stationId}"`);
    }
    const key = `${layer}/${stationId}` as const;
    this.overrides.readings[key] = { ...this.overrides.readings[key], ...override };
  }

  setRegion(region: RegionKey, override: RegionOverride): void {
    this.overrides.regions[region] = { ...this.overrides.regions[region], ...override };
  }

  setAllRegions(override: RegionOverride): void {
    regionKeySchema.options.forEach((region) => this.setRegion(region, override));
  }

  listNowcastAreas(): string[] {
    return this.sources.nowcast(this.clock.getNowMs()).map(({ area }) => area);
  }

  setNowcast(area: string, forecast: string): void {
    if (!this.listNowcastAreas().includes(area)) {
      throw new Error(`area must be a nowcast area, received "${area}"`);
    }
    this.overrides.forecastsByArea[area] = forecast;
  }

  setAllNowcasts(forecast: string): void {
    this.overrides.forecastsByArea = Object.fromEntries(
      this.listNowcastAreas().map((area) => [area, forecast]),
    );
  }

  setHotspotCount(count: number): void {
    this.overrides.hotspots = { count };
  }

  setUvIndex(value: number): void {
    this.overrides.uv = { value };
  }

  failSource(key: FeedSourceKey): void {
    this.faults.set(key, { isFailing: true, delayMs: 0 });
  }

  delaySource(key: FeedSourceKey, delayMs: number): void {
    this.faults.set(key, { isFailing: false, delayMs });
  }

  restoreSource(key: FeedSourceKey): void {
    this.faults.delete(key);
  }

  reset(): void {
    this.overrides = createDefaultOverrides();
    this.faults.clear();
  }
}
