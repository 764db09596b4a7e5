import closeWithGrace from 'close-with-grace';
import { systemClock } from '../core/time/clock';
import { SECOND_MS } from '../core/time/durations';
import { startCycleScheduler } from './alerts/startCycleScheduler';
import { parseConfig } from './config';
import { createServer } from './createServer';
import { createRelayPushSender } from './push/createRelayPushSender';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const databaseUrl = config.DATABASE_URL;
  const pushSender = createRelayPushSender(config.PUSH_RELAY_URL);
  const server = await createServer({
    databaseUrl,
    weatherFeedUrl: config.WEATHER_FEED_URL,
    pushSender,
    clock: systemClock,
    logger: true,
    trustProxy: config.TRUST_PROXY,
  });
  const logger = server.app.log;
  const scheduler = await startCycleScheduler({ databaseUrl, runAlertCycle: server.runAlertCycle, logger });

  // Polling before listening keeps a restarted server from answering 503 while the feed is healthy.
  await server.pollFeed();
  server.startPolling();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err === undefined ? 'info' : 'fatal']({ signal, err }, 'Shutting down');
    await scheduler.stop();
    await Promise.all([server.close(), pushSender.close()]);
  });
  await server.app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server failed to start: ${error.message || error.code}`);
  process.exit(1);
});
