import { setTimeout } from 'node:timers/promises';
import { fastify, type FastifyInstance } from 'fastify';
import type { Clock } from '../../core/time/clock';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { FEED_SOURCE_KEYS, type FeedSourceKey, type FeedSources } from './feedSources';

export interface SourceFault {
  isFailing: boolean;
  delayMs: number;
}

export interface FeedContent {
  /** A missing source answers 503. */
  sources: Partial<FeedSources>;
  faults: ReadonlyMap<FeedSourceKey, SourceFault>;
}

const SOURCE_PATHS: Record<FeedSourceKey, string> = {
  visibility: '/v1/layers/visibility',
  wind: '/v1/layers/wind',
  humidity: '/v1/layers/humidity',
  rainfall: '/v1/layers/rainfall',
  temperature: '/v1/layers/temperature',
  regions: '/v1/regions',
  radar: '/v1/radar',
  nowcast: '/v1/nowcast',
  daily: '/v1/forecast/daily',
  hourly: '/v1/forecast/hourly',
  hotspots: '/v1/hotspots',
  uv: '/v1/uv',
};

function getResponseBody(
  sources: Partial<FeedSources>,
  key: FeedSourceKey,
  nowMs: number,
): object | undefined {
  if (key !== 'radar') {
    return sources[key]?.(nowMs);
  }
  return sources.radar?.(nowMs).map(({ timeMs, imageName, bounds }) => ({
    time: formatTimestamp(timeMs),
    imageUri: `/v1/radar/images/${timeMs}/${imageName}.png`,
    bounds,
  }));
}

/** Creates the HTTP app that stands in for WEATHER_FEED_URL. */
export function createFeedApp({ sources, faults }: FeedContent, clock: Clock): FastifyInstance {
  // A delayed response must not block shutdown.
  const app = fastify({ forceCloseConnections: true });

  for (const key of FEED_SOURCE_KEYS) {
    app.get(SOURCE_PATHS[key], async (_request, reply) => {
      const fault = faults.get(key);
      if (fault !== undefined) {
        await setTimeout(fault.delayMs, undefined, { ref: false });
      }
      const body = fault?.isFailing ? undefined : getResponseBody(sources, key, clock.getNowMs());
      return body ?? reply.code(503).send({ message: `Source "${key}" is unavailable` });
    });
  }

  app.get<{ Params: { timeMs: string } }>('/v1/radar/images/:timeMs/:fileName', async (request, reply) => {
    const timeMs = Number(request.params.timeMs);
    const frame = sources.radar?.(timeMs).find((candidate) => candidate.timeMs === timeMs);
    return frame === undefined ? reply.callNotFound() : reply.type('image/png').send(await frame.loadImage());
  });

  return app;
}
