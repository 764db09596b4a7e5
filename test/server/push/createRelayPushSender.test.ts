import { expect, onTestFinished, test } from 'vitest';
import type { DeliveryOptions } from '../../../core/alerts/pushGateway';
import { createRelayPushSender } from '../../../server/push/createRelayPushSender';
import { INSTALL_ID } from '../../factories/subscription';
import { startFakePushRelay } from '../../fakes/fakePushRelay';
import { startHttpServer } from '../../fakes/httpServer';

const DELIVERY_OPTIONS: DeliveryOptions = {
  pushToken: 'push-token-1',
  platform: 'android',
  channelId: 'haze',
  collapseKey: 'psi',
  expiresAt: '2027-01-18T14:00:00+08:00',
  deepLink: 'raintree:///?layer=psi',
};

function sendPush(relayUrl: string, timeoutMs?: number) {
  const sender = createRelayPushSender(relayUrl, timeoutMs);
  onTestFinished(sender.close);
  return sender.send(INSTALL_ID, 'Title', 'Body', DELIVERY_OPTIONS);
}

test('posts the push as JSON to the path and query of the relay URL', async () => {
  const relay = await startFakePushRelay();

  await sendPush(`${relay.url}/push?key=abc`);

  expect(relay.requests).toEqual([
    {
      path: '/push?key=abc',
      body: { installId: INSTALL_ID, title: 'Title', body: 'Body', ...DELIVERY_OPTIONS },
    },
  ]);
});

test.each([
  [200, 'sent'],
  [202, 'sent'],
  [302, 'refused'],
  [400, 'refused'],
  [410, 'unregistered'],
  [429, 'unavailable'],
  [503, 'unavailable'],
])('status %i is %s', async (statusCode, expectedResult) => {
  const relay = await startFakePushRelay(statusCode);

  expect(await sendPush(relay.url)).toBe(expectedResult);
});

test('a timeout is unavailable', async () => {
  const relay = await startFakePushRelay('hang');

  expect(await sendPush(relay.url, 50)).toBe('unavailable');
});

test('a reset connection is unavailable', async () => {
  const relayUrl = await startHttpServer((_request, response) => response.destroy());

  expect(await sendPush(relayUrl)).toBe('unavailable');
});
