import { type Clock, systemClock } from '../../core/time/clock';

interface AdjustableClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** With `startTimeMs`, the clock moves only when advanced. Without it, it also follows the system clock. */
export function createAdjustableClock(startTimeMs?: number): AdjustableClock {
  let offsetMs = 0;
  return {
    getNowMs: () => (startTimeMs ?? systemClock.getNowMs()) + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
