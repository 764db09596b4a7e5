import type { FastifyBaseLogger } from 'fastify';
import memoizeOne from 'memoize-one';
import pMap from 'p-map';
import type { PushSender, SendResult } from '../../core/alerts/pushGateway';
import { formatTimestamp } from '../../core/time/singaporeTime';
import type { StoredInstall } from '../subscriptions/installRepository';
import type { PendingPush } from './evaluateBatch';

export type SendCounts = Record<SendResult, number>;

/** Sends the pushes of one cycle, each at most once, behind a circuit breaker. */
interface PushDispatcher {
  sendPushes(pushes: PendingPush[]): Promise<{ unregisteredInstalls: StoredInstall[] }>;
  /** True after `concurrency` consecutive sends found the relay unavailable. Later pushes are dropped. */
  isRelayDown(): boolean;
  getSendCounts(): SendCounts;
}

interface PushDispatcherOptions {
  pushSender: PushSender;
  cycleTimeMs: number;
  concurrency: number;
  logger: FastifyBaseLogger;
}

export function createPushDispatcher({
  pushSender,
  cycleTimeMs,
  concurrency,
  logger,
}: PushDispatcherOptions): PushDispatcher {
  const sendCounts: SendCounts = { sent: 0, refused: 0, unregistered: 0, unavailable: 0 };
  const formatExpiry = memoizeOne((timeToLiveMs: number) => formatTimestamp(cycleTimeMs + timeToLiveMs));
  let consecutiveFailureCount = 0;

  function isRelayDown(): boolean {
    return consecutiveFailureCount >= concurrency;
  }

  async function callSender({ install, notification }: PendingPush): Promise<SendResult> {
    try {
      return await pushSender.send(install.installId, notification.title, notification.body, {
        pushToken: install.pushToken,
        platform: install.platform,
        channelId: notification.channelId,
        collapseKey: notification.collapseKey,
        expiresAt: formatExpiry(notification.timeToLiveMs),
        deepLink: notification.deepLink,
      });
    } catch (error) {
      logger.error({ err: error }, 'PushSender.send threw an error');
      return 'unavailable';
    }
  }

  async function sendPush(push: PendingPush): Promise<SendResult> {
    const result = isRelayDown() ? 'unavailable' : await callSender(push);
    sendCounts[result] += 1;
    consecutiveFailureCount = result === 'unavailable' ? consecutiveFailureCount + 1 : 0;
    return result;
  }

  return {
    async sendPushes(pushes) {
      const results = await pMap(pushes, sendPush, { concurrency });
      const unregisteredPushes = pushes.filter((_, index) => results[index] === 'unregistered');
      return { unregisteredInstalls: unregisteredPushes.map(({ install }) => install) };
    },
    isRelayDown,
    getSendCounts: () => sendCounts,
  };
}
