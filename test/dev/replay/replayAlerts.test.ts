import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '../../../core/time/durations';
import { createTemporaryDatabase } from '../../../dev/database/createTemporaryDatabase';
import { loadRecording } from '../../../dev/feed/recording/loadRecording';
import { replayAlerts } from '../../../dev/replay/replayAlerts';
import { createSubscription } from '../../factories/subscription';
import { createReading, createRegions, NOON_MS } from '../../factories/weather';
import { writeRecording } from '../writeRecording';

async function replayFiles(files: Parameters<typeof writeRecording>[0]) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const recording = loadRecording(writeRecording(files));
  return replayAlerts({
    recording,
    subscriptions: [createSubscription({ hotspotAlert: true })],
    databaseUrl: database.url,
  });
}

function createUniformImage(background: string) {
  return sharp({ create: { width: 8, height: 8, channels: 4, background } })
    .png()
    .toBuffer();
}

test('alerts on a radar frame at the last time of the recording', async () => {
  const bounds = [1.156, 103.565, 1.475, 104.13];

  const pushes = await replayFiles({
    'dry.png': await createUniformImage('transparent'),
    'rain.png': await createUniformImage('#FFFF00'),
    'radar.json': [
      { time: '2027-01-18T12:00:00+08:00', file: 'dry.png', bounds },
      { time: '2027-01-18T12:10:00+08:00', file: 'rain.png', bounds },
    ],
  });

  expect(pushes).toMatchObject([{ time: '2027-01-18T12:10:00+08:00', title: 'Rain started near Office' }]);
});

test('takes the initial rain state silently from the first record', async () => {
  const pushes = await replayFiles({
    'readings.json': [
      createReading({ value: 1, timestamp: '2027-01-18T12:02:00+08:00' }),
      createReading({ value: 0, timestamp: '2027-01-18T12:07:00+08:00' }),
      createReading({ value: 0, timestamp: '2027-01-18T12:25:00+08:00' }),
    ],
  });

  expect(pushes).toMatchObject([{ time: '2027-01-18T12:22:00+08:00', title: 'Rain stopped near Office' }]);
});

test('publishes a hotspot count at 18:00 on its date', async () => {
  const pushes = await replayFiles({
    'regions.json': [
      ...createRegions({}, NOON_MS + 5 * HOUR_MS),
      ...createRegions({}, NOON_MS + 7 * HOUR_MS),
    ],
    'hotspots.json': [{ date: '2027-01-18', region: 'Sumatra', count: 121 }],
  });

  expect(pushes).toMatchObject([
    { time: '2027-01-18T18:00:00+08:00', title: expect.stringContaining('121') },
  ]);
});

test('rejects a recording without observations', async () => {
  await expect(replayFiles({ 'readings.json': [] })).rejects.toThrow('has no record in radar.json');
});
