import createError from '@fastify/error';
import type { FastifyInstance } from 'fastify';
import memoizeOne from 'memoize-one';
import { type StationReading, stationLayerKeySchema } from '../../core/weather/schemas';
import type { FeedSource, SourceSnapshot } from '../feed/feedSource';
import type { WeatherFeed } from '../feed/weatherFeed';
import { prepareJsonResponse, sendPreparedResponse } from '../http/preparedResponse';
import type { DecodedRadarFrame } from '../radar/radarFrameStore';
import { listRadarFrames, RADAR_IMAGES_PATH } from './listRadarFrames';
import { createPm25Reading, createPsiReading } from './regionLayers';

export const SourceUnavailableError = createError(
  'SOURCE_UNAVAILABLE',
  'The weather source is unavailable',
  503,
);

function getAvailableRecords<Item>(source: FeedSource<Item>): Item[] {
  const { isAvailable, records } = source.getSnapshot();
  if (!isAvailable) {
    throw new SourceUnavailableError();
  }
  return records;
}

/** Each response is prepared once after a poll, on its first request. */
export async function weatherRoutes(app: FastifyInstance, { feed }: { feed: WeatherFeed }): Promise<void> {
  const { sources } = feed;

  function addSourceRoute<Item>(
    path: string,
    source: FeedSource<Item>,
    createBody: (records: Item[]) => unknown = (records) => records,
  ): void {
    const getResponse = memoizeOne((records: Item[]) => prepareJsonResponse(createBody(records)));
    app.get(path, (request, reply) => {
      sendPreparedResponse(request, reply, getResponse(getAvailableRecords(source)));
    });
  }

  for (const layer of stationLayerKeySchema.options) {
    addSourceRoute(`/v1/layers/${layer}`, sources[layer]);
  }
  addSourceRoute('/v1/layers/psi', sources.regions, (regions) => regions.map(createPsiReading));
  addSourceRoute('/v1/layers/pm25', sources.regions, (regions) => regions.map(createPm25Reading));
  addSourceRoute('/v1/regions', sources.regions);
  addSourceRoute('/v1/nowcast', sources.nowcast);
  addSourceRoute('/v1/forecast/daily', sources.dailyForecast);
  addSourceRoute('/v1/forecast/hourly', sources.hourlyForecast);
  addSourceRoute('/v1/hotspots', sources.hotspots, ([hotspots]) => hotspots);
  addSourceRoute('/v1/uv', sources.uv, ([uv]) => uv);

  const getRadarResponse = memoizeOne((frames: DecodedRadarFrame[], wind: SourceSnapshot<StationReading>) =>
    prepareJsonResponse(listRadarFrames(frames, wind)),
  );
  app.get('/v1/radar', (request, reply) => {
    const response = getRadarResponse(getAvailableRecords(sources.radar), sources.wind.getSnapshot());
    sendPreparedResponse(request, reply, response);
  });

  app.get<{ Params: { imageName: string } }>(`${RADAR_IMAGES_PATH}/:imageName`, (request, reply) => {
    const png = feed.findRadarImage(request.params.imageName);
    if (png === undefined) {
      reply.callNotFound();
      return;
    }
    reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable').send(png);
  });
}
