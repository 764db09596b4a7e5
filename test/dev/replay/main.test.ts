import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createRegions } from '../../factories/weather';
import { OFFICE_SUBSCRIPTION } from '../officeSubscription';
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
  const { stdout } = await runReplayCommand([OFFICE_SUBSCRIPTION]);

  expect(stdout).toBe(
    '{"time":"2027-01-18T12:00:00+08:00","installId":"00000000-0000-4000-8000-000000000001",' +
      '"title":"Haze alert: PSI 104","body":"Unhealthy in the west as of 12:00."}\n',
  );
});

test('exits with code 1 and names the invalid field of a subscription', async () => {
  await expect(runReplayCommand([{ ...OFFICE_SUBSCRIPTION, platform: 'web' }])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('0.platform'),
  });
});
