import { Pool } from 'undici';
import type { PushSender, SendResult } from '../../core/alerts/pushGateway';
import { SECOND_MS } from '../../core/time/durations';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

interface RelayPushSender extends PushSender {
  close(): Promise<void>;
}

function getSendResult(statusCode: number): SendResult {
  if (statusCode >= 200 && statusCode < 300) {
    return 'sent';
  }
  if (statusCode === 410) {
    return 'unregistered';
  }
  return statusCode === 429 || statusCode >= 500 ? 'unavailable' : 'refused';
}

/** Posts each push as JSON to `pushRelayUrl`, once. It opens one connection for each concurrent send. */
export function createRelayPushSender(
  pushRelayUrl: string,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): RelayPushSender {
  const { origin, pathname, search } = new URL(pushRelayUrl);
  const pool = new Pool(origin, { connectTimeout: timeoutMs });

  return {
    async send(installId, title, body, deliveryOptions) {
      // AbortSignal.timeout cannot be cancelled, so it would retain tens of thousands of timers in a squall.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await pool.request({
          method: 'POST',
          path: pathname + search,
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ installId, title, body, ...deliveryOptions }),
          signal: controller.signal,
        });
        await response.body.dump();
        return getSendResult(response.statusCode);
      } catch {
        return 'unavailable';
      } finally {
        clearTimeout(timer);
      }
    },
    close: () => pool.close(),
  };
}
