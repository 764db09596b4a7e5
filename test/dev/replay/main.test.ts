import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createSubscription } from '../../factories/subscription';
import { createRegions } from '../../factories/weather';
import { writeRecording } from '../writeRecording';

function runReplayCommand(subscriptions: object[]) {
  const directory = writeRecording({
    'regions.json': createRegions({ west: 104 }),
    'subscriptions.json': subscriptions,
  });
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/replay/main.ts', '.', 'subscriptions.json'],
    {
      env: { ...process.env, INIT_CWD: directory },
    },
  );
}

test('prints one JSON line a push and nothing else', async () => {
  const { stdout } = await runReplayCommand([createSubscription({ psiAlert: true })]);

  expect(stdout).toBe(
    '{"time":"2027-01-18T12:00:00+08:00","installId":"7c9e6679-7425-40de-944b-e07fc1f90ae7",' +
      '"title":"Haze alert: PSI 104","body":"Unhealthy in the west as of 12:00."}\n',
  );
});

test('exits with code 1 and names the invalid field of a subscription', async () => {
  await expect(runReplayCommand([{ ...createSubscription(), platform: 'web' }])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('0.platform'),
  });
});
