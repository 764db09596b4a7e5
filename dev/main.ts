import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { ensureDatabase } from './database/ensureDatabase';
import { getDevDatabaseUrl } from './database/getDevDatabaseUrl';
import { assertPortAvailable } from './launcher/assertPortAvailable';
import { exitWithError } from './launcher/commandLine';
import { parsePlaybackOptions } from './launcher/parsePlaybackOptions';
import { printAddresses } from './launcher/printAddresses';
import { startMetro } from './launcher/startMetro';
import { DEV_API_PORT, DEV_FEED_PORT, PHONE_METRO_PORT, PREVIEW_METRO_PORT } from './ports';
import { startDevBackend } from './server/startDevBackend';

async function startDevelopment(): Promise<void> {
  const recording = parsePlaybackOptions(process.env);
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await Promise.all(
    [DEV_API_PORT, DEV_FEED_PORT, PHONE_METRO_PORT, PREVIEW_METRO_PORT].map(assertPortAvailable),
  );

  const backend = await startDevBackend({
    databaseUrl,
    // A phone reaches the API over the LAN.
    host: '0.0.0.0',
    apiPort: DEV_API_PORT,
    feedPort: DEV_FEED_PORT,
    recording,
    logger: { level: 'warn' },
  });
  closeWithGrace({ logger: false }, async ({ err: error }) => {
    if (error !== undefined) {
      console.error(error);
    }
    await backend.close();
  });
  await backend.startSchedule();

  await Promise.all([
    startMetro({
      projectDirectory: path.join(__dirname, 'phone'),
      port: PHONE_METRO_PORT,
      target: '--dev-client',
    }),
    startMetro({
      projectDirectory: path.join(__dirname, 'preview'),
      port: PREVIEW_METRO_PORT,
      target: '--web',
    }),
  ]);
  printAddresses();
}

startDevelopment().catch(exitWithError);
