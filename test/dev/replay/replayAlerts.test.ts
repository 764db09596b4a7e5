import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../core/time/durations';
import { loadRecording } from '../../../dev/feed/recording/loadRecording';
import { replayAlerts } from '../../../dev/replay/replayAlerts';
import { RADAR_BOUNDS } from '../../factories/coordinates';
import { createSolidPng } from '../../factories/radar';
import { createSubscription } from '../../factories/subscription';
import { createReading, createRegions, NOON_MS } from '../../factories/weather';
import { createTestDatabase } from '../../server/testDatabase';
import { writeRecording } from '../writeRecording';

async function replayFiles(files: Parameters<typeof writeRecording>[0]) {
  const recording = loadRecording(writeRecording(files));
  return replayAlerts({
    recording,
    subscriptions: [createSubscription({ hotspotAlert: true })],
    databaseUrl: await createTestDatabase(),
  });
}

test('alerts on a radar frame at the last time of the recording', async () => {
  const pushes = await replayFiles({
    'dry.png': await createSolidPng('transparent', 8),
    'rain.png': await createSolidPng('#FFFF00', 8),
    'radar.json': [
      { time: '2027-01-18T12:00:00+08:00', file: 'dry.png', bounds: RADAR_BOUNDS },
      { time: '2027-01-18T12:10:00+08:00', file: 'rain.png', bounds: RADAR_BOUNDS },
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
