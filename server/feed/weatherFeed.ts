import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../../core/time/clock';
import type {
  DailyForecast,
  HotspotCount,
  HourlyForecast,
  NowcastArea,
  RegionIndex,
  StationLayerKey,
  StationReading,
  UvReading,
} from '../../core/weather/schemas';
import { createRadarFrameStore, type DecodedRadarFrame } from '../radar/radarFrameStore';
import type { FeedClient } from './feedClient';
import {
  createLayerFormat,
  DAILY_FORECAST_FORMAT,
  type FeedFormat,
  HOTSPOTS_FORMAT,
  HOURLY_FORECAST_FORMAT,
  NOWCAST_FORMAT,
  RADAR_FORMAT,
  REGIONS_FORMAT,
  UV_FORMAT,
} from './feedFormats';
import { createFeedSource, type FeedSource, type SourceData } from './feedSource';
import { parseFeedBody } from './parseFeedBody';

export type WeatherSources = Record<StationLayerKey, FeedSource<StationReading>> & {
  regions: FeedSource<RegionIndex>;
  /** Oldest frame first. */
  radar: FeedSource<DecodedRadarFrame>;
  nowcast: FeedSource<NowcastArea>;
  dailyForecast: FeedSource<DailyForecast>;
  hourlyForecast: FeedSource<HourlyForecast>;
  hotspots: FeedSource<HotspotCount>;
  uv: FeedSource<UvReading>;
};

/** The server's in-memory copy of the feed. */
export interface WeatherFeed {
  sources: WeatherSources;
  findRadarImage(imageName: string): Buffer | undefined;
}

export function createWeatherFeed(client: FeedClient, clock: Clock, logger: FastifyBaseLogger): WeatherFeed {
  const radarFrameStore = createRadarFrameStore(client, logger);

  async function loadRecords<FeedRecord>(format: FeedFormat<FeedRecord>): Promise<SourceData<FeedRecord>> {
    const { path } = format;
    const body = await client.fetchBody(client.resolvePath(path));
    const { records, dataTimeMs, errorMessages } = parseFeedBody(body, format, clock.getNowMs());
    if (errorMessages.length > 0) {
      logger.warn(
        { path, count: errorMessages.length, firstReason: errorMessages[0] },
        'Dropped feed records',
      );
    }
    if (records.length === 0) {
      throw new Error(`GET ${path} returned no valid record`);
    }
    return { records, dataTimeMs };
  }

  async function loadRadar(): Promise<SourceData<DecodedRadarFrame>> {
    const { records } = await loadRecords(RADAR_FORMAT);
    const frames = await radarFrameStore.loadFrames(records);
    return { records: frames, dataTimeMs: Math.max(...frames.map(({ grid }) => grid.timeMs)) };
  }

  function createRecordSource<FeedRecord>(format: FeedFormat<FeedRecord>): FeedSource<FeedRecord> {
    return createFeedSource(() => loadRecords(format), logger.child({ path: format.path }));
  }

  return {
    sources: {
      visibility: createRecordSource(createLayerFormat('visibility')),
      wind: createRecordSource(createLayerFormat('wind')),
      humidity: createRecordSource(createLayerFormat('humidity')),
      rainfall: createRecordSource(createLayerFormat('rainfall')),
      temperature: createRecordSource(createLayerFormat('temperature')),
      regions: createRecordSource(REGIONS_FORMAT),
      radar: createFeedSource(loadRadar, logger.child({ path: RADAR_FORMAT.path })),
      nowcast: createRecordSource(NOWCAST_FORMAT),
      dailyForecast: createRecordSource(DAILY_FORECAST_FORMAT),
      hourlyForecast: createRecordSource(HOURLY_FORECAST_FORMAT),
      hotspots: createRecordSource(HOTSPOTS_FORMAT),
      uv: createRecordSource(UV_FORMAT),
    },
    findRadarImage: radarFrameStore.findImage,
  };
}
