import path from 'node:path';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { formatSingaporeTime } from '../../core/time/singaporeTime';
import { regionKeySchema, stationLayerKeySchema } from '../../core/weather/schemas';
import { parseRequestInput } from '../../server/http/parseRequestInput';
import { FEED_SOURCE_KEYS } from '../feed/feedSources';
import type { BackendControls } from './backendControls';
import { controlCommandSchema, executeControlCommand } from './controlCommands';

const TIME_PATTERN = 'ddd D MMM, HH:mm';

/** Serves the control page and the routes that it calls. */
export function registerControlRoutes(app: FastifyInstance, controls: BackendControls): void {
  const { clock, feed } = controls;

  app.register(fastifyStatic, { root: path.join(__dirname, 'controlPage') });

  app.get('/control/options', () => ({
    layers: stationLayerKeySchema.options,
    stations: stationLayerKeySchema.options.flatMap((layer) => feed.sources[layer](clock.getNowMs())),
    regions: regionKeySchema.options,
    areas: feed.listNowcastAreas(),
    sources: FEED_SOURCE_KEYS,
  }));

  app.get('/control/status', () => ({
    time: formatSingaporeTime(clock.getNowMs(), TIME_PATTERN),
    overrides: { ...feed.getOverrides(), faults: Object.fromEntries(feed.faults) },
    pushes: controls
      .listPushes()
      .map((push) => ({ ...push, time: formatSingaporeTime(Date.parse(push.time), TIME_PATTERN) })),
  }));

  app.post('/control/commands', async (request, reply) => {
    await executeControlCommand(parseRequestInput(controlCommandSchema, request.body), controls);
    await controls.pollFeed();
    return reply.code(204).send();
  });
}
