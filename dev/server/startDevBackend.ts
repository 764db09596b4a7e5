import { fastifyCors } from '@fastify/cors';
import type { FastifyServerOptions } from 'fastify';
import { CYCLE_INTERVAL_MS } from '../../core/alerts/cycle';
import { floorToInterval } from '../../core/time/durations';
import { startCycleScheduler } from '../../server/alerts/startCycleScheduler';
import { createServer } from '../../server/createServer';
import { createRecordingPushSender } from '../fakes/recordingPushSender';
import { ControllableFeed } from '../feed/controllableFeed';
import { createFeedApp } from '../feed/createFeedApp';
import { loadPlaybackSources, type PlaybackOptions } from '../feed/recording/playback';
import { LOOPBACK_HOST } from '../ports';
import { createAdjustableClock } from './adjustableClock';
import type { BackendControls } from './backendControls';
import { registerControlRoutes } from './controlRoutes';
import { registerDevRoutes } from './devRoutes';

interface DevBackendOptions {
  databaseUrl: string;
  /** Both ports default to a free one. */
  apiPort?: number;
  feedPort?: number;
  /** The API's listening address. The feed and its control page always stay on loopback. */
  host?: string;
  /** Freezes the clock at this time until it is advanced. */
  startTimeMs?: number;
  recording?: PlaybackOptions;
  logger?: FastifyServerOptions['logger'];
}

export interface DevBackend extends BackendControls {
  apiUrl: string;
  /** Also the address of the control page. */
  feedUrl: string;
  /** Starts the production schedule of feed polls and alert cycles. */
  startSchedule(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the stand-in feed and the real server, and polls once. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const { databaseUrl, apiPort = 0, feedPort = 0, host = LOOPBACK_HOST, recording, logger } = options;
  const clock = createAdjustableClock(options.startTimeMs);
  const pushSender = createRecordingPushSender(clock);
  const feed = new ControllableFeed(clock, recording && loadPlaybackSources(recording, clock.getNowMs()));
  let nextCycleTimeMs = 0;
  let scheduler: { stop(): Promise<void> } | undefined;

  async function runCurrentCycle(): Promise<void> {
    const cycleTimeMs = floorToInterval(clock.getNowMs(), CYCLE_INTERVAL_MS);
    nextCycleTimeMs = cycleTimeMs + CYCLE_INTERVAL_MS;
    await server.runAlertCycle(cycleTimeMs);
  }

  const controls: BackendControls = {
    clock,
    feed,
    listPushes: pushSender.listPushes,
    pollFeed: () => server.pollFeed(),
    advanceClock(durationMs) {
      clock.advanceTime(durationMs);
      return server.pollFeed();
    },
    runAlertCycle() {
      clock.advanceTime(Math.max(0, nextCycleTimeMs - clock.getNowMs()));
      return runCurrentCycle();
    },
  };

  const feedApp = createFeedApp(feed, clock);
  registerControlRoutes(feedApp, controls);
  const feedUrl = await feedApp.listen({ host: LOOPBACK_HOST, port: feedPort });

  const server = await createServer({ databaseUrl, weatherFeedUrl: feedUrl, pushSender, clock, logger });
  await server.app.register(fastifyCors, { methods: ['GET', 'PUT', 'DELETE'] });
  registerDevRoutes(server.app, clock, pushSender);
  await server.pollFeed();
  const apiUrl = await server.app.listen({ host, port: apiPort });

  return {
    ...controls,
    apiUrl,
    feedUrl,
    async startSchedule() {
      server.startPolling();
      scheduler = await startCycleScheduler({
        databaseUrl,
        runAlertCycle: runCurrentCycle,
        logger: server.app.log,
      });
    },
    async close() {
      await scheduler?.stop();
      await server.close();
      await feedApp.close();
    },
  };
}
