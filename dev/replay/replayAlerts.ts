import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { CYCLE_INTERVAL_MS } from '../../core/alerts/cycle';
import type { Subscription } from '../../core/alerts/subscription';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { createServer } from '../../server/createServer';
import { createRecordingPushSender, type RecordedPush } from '../fakes/recordingPushSender';
import { createFeedApp } from '../feed/createFeedApp';
import type { Recording } from '../feed/recording/loadRecording';
import { createRecordedSources } from '../feed/recording/recordedSources';
import { findTimeRange, listObservationTimestamps, type TimeRange } from '../feed/recording/timeRange';
import { LOOPBACK_HOST } from '../ports';
import { createAdjustableClock } from '../server/adjustableClock';

interface ReplayOptions {
  recording: Recording;
  subscriptions: Subscription[];
  /** Addresses an empty database. */
  databaseUrl: string;
  signal?: AbortSignal;
}

function getReplayRange(recording: Recording): TimeRange {
  const range = findTimeRange(listObservationTimestamps(recording));
  if (range === undefined) {
    throw new Error(
      `Recording directory "${recording.directory}" has no record in radar.json, readings.json or regions.json`,
    );
  }
  return range;
}

async function registerSubscriptions(app: FastifyInstance, subscriptions: Subscription[]): Promise<void> {
  const headers = { authorization: `Bearer ${randomBytes(32).toString('hex')}` };
  for (const subscription of subscriptions) {
    const response = await app.inject({
      method: 'PUT',
      url: '/v1/subscription',
      headers,
      body: subscription,
    });
    if (response.statusCode !== 200) {
      throw new Error(
        `PUT /v1/subscription failed for installId ${subscription.installId}: ${response.body}`,
      );
    }
  }
}

/** Runs `recording` through the real server, a cycle every 5 minutes, and returns the pushes that it sent. */
export async function replayAlerts(options: ReplayOptions): Promise<RecordedPush[]> {
  const { recording, subscriptions, databaseUrl, signal } = options;
  const { startMs, endMs } = getReplayRange(recording);
  const clock = createAdjustableClock(startMs);
  const pushSender = createRecordingPushSender(clock);
  const feedApp = createFeedApp({ sources: createRecordedSources(recording), faults: new Map() }, clock);
  const server = await createServer({
    databaseUrl,
    weatherFeedUrl: await feedApp.listen({ host: LOOPBACK_HOST, port: 0 }),
    pushSender,
    clock,
    limits: { writesPerMinutePerAddress: subscriptions.length },
  });

  try {
    // A subscription takes its initial rain state from the latest poll.
    await server.pollFeed();
    await registerSubscriptions(server.app, subscriptions);
    while (clock.getNowMs() <= endMs) {
      signal?.throwIfAborted();
      const { outcome } = await server.runAlertCycle(clock.getNowMs());
      if (outcome !== 'completed') {
        throw new Error(
          `The alert cycle at ${formatTimestamp(clock.getNowMs())} ended with outcome "${outcome}"`,
        );
      }
      clock.advanceTime(CYCLE_INTERVAL_MS);
    }
    return pushSender.listPushes();
  } finally {
    await server.close();
    await feedApp.close();
  }
}
