import { SECOND_MS } from '../core/time/durations';

export interface ServerLimits {
  /** For one attempt of one feed request. */
  feedTimeoutMs: number;
  /** High, because a mobile carrier puts many phones behind one address. */
  writesPerMinutePerAddress: number;
  writesPerMinutePerInstall: number;
  /** The installs in one transaction of the alert cycle. A larger batch delays API requests. */
  batchSize: number;
  /** With several batches in progress, PostgreSQL, the rules and the relay work at the same time. */
  batchConcurrency: number;
  /** The pushes in flight for one batch. */
  sendConcurrency: number;
  /** A cycle starts no batch after this duration, so that it ends before the next cycle. */
  cycleTimeoutMs: number;
}

export const DEFAULT_LIMITS: ServerLimits = {
  feedTimeoutMs: 8 * SECOND_MS,
  writesPerMinutePerAddress: 1200,
  writesPerMinutePerInstall: 60,
  batchSize: 250,
  batchConcurrency: 2,
  sendConcurrency: 128,
  cycleTimeoutMs: 240 * SECOND_MS,
};
