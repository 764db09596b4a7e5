import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../../core/time/clock';
import { createDevServerTestStore } from '../../../dev/fakes/devServerTestStore';
import { createRecordingPushSender } from '../../../dev/fakes/recordingPushSender';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { registerDevRoutes } from '../../../dev/server/devRoutes';

test('gives a new install every change that the previous install made', async () => {
  const app = fastify();
  onTestFinished(() => app.close());
  registerDevRoutes(app, systemClock, createRecordingPushSender(systemClock));
  const apiUrl = await app.listen({ host: LOOPBACK_HOST, port: 0 });
  const previousInstall = createDevServerTestStore(apiUrl);

  await previousInstall.updateState({ storeExpiresAt: '2027-11-28T09:00:00+08:00' });
  await previousInstall.updateState({ storePurchaseStatus: 'failed' });

  expect(await createDevServerTestStore(apiUrl).readState()).toEqual({
    storeAvailability: 'available',
    storePurchaseStatus: 'failed',
    storeExpiresAt: '2027-11-28T09:00:00+08:00',
  });
});
