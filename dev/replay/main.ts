import { z } from 'zod';
import { subscriptionSchema } from '../../core/alerts/subscription';
import { createTemporaryDatabase } from '../database/createTemporaryDatabase';
import { loadRecording } from '../feed/recording/loadRecording';
import { readJsonFile } from '../feed/recording/readJsonFile';
import { exitWithError, resolveArgumentPath } from '../launcher/commandLine';
import { replayAlerts } from './replayAlerts';

const USAGE = 'Usage: npm run -s replay:alerts -- <recordingDirectory> <subscriptionsFile>';

async function runReplay(): Promise<void> {
  const [recordingDirectory, subscriptionsFile, ...extraArguments] = process.argv.slice(2);
  if (recordingDirectory === undefined || subscriptionsFile === undefined || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const recording = loadRecording(resolveArgumentPath(recordingDirectory));
  const subscriptions = readJsonFile(resolveArgumentPath(subscriptionsFile), z.array(subscriptionSchema));

  const database = await createTemporaryDatabase();
  // Ctrl-C ends the replay between two cycles, so that the database is still dropped.
  const abortController = new AbortController();
  process.on('SIGINT', () => abortController.abort(new Error('Replay interrupted by SIGINT')));
  try {
    const { signal } = abortController;
    const pushes = await replayAlerts({ recording, subscriptions, databaseUrl: database.url, signal });
    for (const { time, installId, title, body } of pushes) {
      console.log(JSON.stringify({ time, installId, title, body }));
    }
  } finally {
    await database.drop();
  }
}

runReplay().catch(exitWithError);
