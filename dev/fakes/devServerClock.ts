import { z } from 'zod';
import type { Clock } from '../../core/time/clock';
import { startPolling } from './devServerPolling';

/** A clock that follows the dev server's adjustable one. It is correct once `firstSync` resolves. */
export function createDevServerClock(apiUrl: string): Clock & { firstSync: Promise<void> } {
  let offsetMs = 0;
  const firstSync = startPolling(`${apiUrl}/dev/clock`, z.object({ nowMs: z.number() }), ({ nowMs }) => {
    offsetMs = nowMs - Date.now();
  });
  return { firstSync, getNowMs: () => Date.now() + offsetMs };
}
