import { describe, expect, onTestFinished, test } from 'vitest';
import { createRelayPushSender } from '../../../server/push/createRelayPushSender';
import { startFakePushRelay } from '../../fakes/fakePushRelay';
import { startTestServer } from '../testServer';

const limits = { batchSize: 2, batchConcurrency: 1, sendConcurrency: 2 };

test.each(['hang', 503] as const)(
  'a relay whose response is %s loses one batch, and the next cycle sends the rest',
  async (response) => {
    const relay = await startFakePushRelay(response);
    const pushSender = createRelayPushSender(relay.url, 2000);
    onTestFinished(pushSender.close);
    const server = await startTestServer({ pushSender, limits });
    await server.addInstalls(5);
    server.feed.setRainfall(1);

    const failedCycle = await server.runNextCycle();
    relay.response = 200;
    const nextCycle = await server.runNextCycle();

    expect(failedCycle).toMatchObject({
      outcome: 'relayUnavailable',
      sendCounts: { sent: 0, unavailable: 2 },
    });
    expect(nextCycle).toMatchObject({ outcome: 'completed', sendCounts: { sent: 3, unavailable: 0 } });
  },
);

test('stops calling an unavailable relay within a batch', async () => {
  const server = await startTestServer({ limits: { sendConcurrency: 1 } });
  await server.addInstalls(5);
  server.feed.setRainfall(1);
  server.send.mockResolvedValue('unavailable');

  await server.runNextCycle();

  expect(server.send).toHaveBeenCalledOnce();
});

test('attempts each refused push once', async () => {
  const server = await startTestServer({ limits });
  const installIds = await server.addInstalls(5);
  server.feed.setRainfall(1);
  server.send.mockResolvedValue('refused');

  await server.runCycles(2);

  expect(server.getPushInstallIds()).toEqual(installIds);
});

test('continues after one send throws', async () => {
  const server = await startTestServer({ limits });
  await server.addInstalls(5);
  server.feed.setRainfall(1);
  server.send.mockRejectedValueOnce(new Error('Sender failure'));

  expect(await server.runNextCycle()).toMatchObject({
    outcome: 'completed',
    sendCounts: { sent: 4, unavailable: 1 },
  });
});

describe('the subscription', () => {
  test.each([
    ['unregistered', 404],
    ['refused', 200],
    ['unavailable', 200],
  ] as const)('after a send that is %s answers %i', async (sendResult, expectedStatus) => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    server.send.mockResolvedValue(sendResult);

    await server.runNextCycle();

    expect((await server.getSubscription()).statusCode).toBe(expectedStatus);
  });

  test('is kept when its token was replaced before the relay reported the old one', async () => {
    const server = await startTestServer();
    await server.putSubscription();
    server.feed.setRainfall(1);
    server.send.mockImplementation(async () => {
      await server.putSubscription({ pushToken: 'push-token-2' });
      return 'unregistered';
    });

    await server.runNextCycle();

    expect((await server.getSubscription()).statusCode).toBe(200);
  });
});
