import fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import type { PushSender } from '../core/alerts/pushGateway';
import type { Clock } from '../core/time/clock';
import { MINUTE_MS, SECOND_MS } from '../core/time/durations';
import { type CycleSummary, runAlertCycle } from './alerts/runAlertCycle';
import { astronomyRoutes } from './astronomy/astronomyRoutes';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createFeedClient } from './feed/feedClient';
import { pollSources } from './feed/feedSource';
import { createWeatherFeed } from './feed/weatherFeed';
import { healthRoutes } from './health/healthRoutes';
import { DEFAULT_LIMITS, type ServerLimits } from './limits';
import { subscriptionRoutes } from './subscriptions/subscriptionRoutes';
import { SourceUnavailableError, weatherRoutes } from './weather/weatherRoutes';

const POLL_INTERVAL_MS = MINUTE_MS;
const MAX_REQUEST_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface ServerOptions {
  databaseUrl: string;
  weatherFeedUrl: string;
  pushSender: PushSender;
  clock: Clock;
  logger?: FastifyServerOptions['logger'];
  trustProxy?: boolean | string;
  limits?: Partial<ServerLimits>;
}

interface Server {
  /** Neither ready nor listening, so the entry point can still register plugins. */
  app: FastifyInstance;
  /** Polls every source once. Never rejects. */
  pollFeed(): Promise<void>;
  /** Calls `pollFeed` once a minute until `close`. */
  startPolling(): void;
  runAlertCycle(cycleTimeMs: number, signal?: AbortSignal): Promise<CycleSummary>;
  close(): Promise<void>;
}

function createApp({ logger = false, trustProxy = false }: ServerOptions): FastifyInstance {
  const app = fastify({
    logger,
    trustProxy,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request log would link addresses to install IDs.
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.addHook('onError', async (request, _reply, error) => {
    // A failed source is logged once by its poll, not by each request.
    if ((error.statusCode ?? 500) >= 500 && !(error instanceof SourceUnavailableError)) {
      request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    }
  });
  return app;
}

/** Migrates the database and builds the server. It does not contact the feed. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, weatherFeedUrl, pushSender, clock } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const app = createApp(options);
  const logger = app.log;

  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase(databaseUrl, logger);
  const feedClient = createFeedClient(weatherFeedUrl, limits.feedTimeoutMs);
  const feed = createWeatherFeed(feedClient, clock, logger);
  const { sources } = feed;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  app.register(weatherRoutes, { feed });
  app.register(astronomyRoutes, { clock });
  app.register(subscriptionRoutes, { database, sources, clock, limits });
  app.register(healthRoutes, { database, sources, clock });

  function pollFeed(): Promise<void> {
    return pollSources(Object.values(sources));
  }

  return {
    app,
    pollFeed,
    startPolling() {
      pollTimer ??= setInterval(pollFeed, POLL_INTERVAL_MS);
    },
    runAlertCycle: (cycleTimeMs, signal) =>
      runAlertCycle({ database, sources, pushSender, clock, limits, logger }, cycleTimeMs, signal),
    async close() {
      clearInterval(pollTimer);
      await app.close();
      await Promise.all([feedClient.close(), database.close()]);
    },
  };
}
