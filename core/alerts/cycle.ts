import { MINUTE_MS } from '../time/durations';
import type { AlertNotification } from './notifications';

export const CYCLE_INTERVAL_MS = 5 * MINUTE_MS;

/** What every alert rule takes, besides its weather data. */
export interface AlertInput<State> {
  state: State;
  /** The scheduled time of the cycle, so that scheduler jitter cannot lengthen an interval. */
  nowMs: number;
  isQuiet: boolean;
}

export interface AlertResult<State> {
  state: State;
  notification: AlertNotification | null;
}
