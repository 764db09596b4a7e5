import type { RainState } from '../bookmarks/bookmark';
import { MINUTE_MS } from '../time/durations';
import type { AlertInput, AlertResult } from './cycle';
import { createRainStartNotification, createRainStopNotification } from './notifications';
import type { RainObservation } from './rainObservation';
import type { SubscribedBookmark } from './subscription';

const STOP_DELAY_MS = 15 * MINUTE_MS;
const MIN_PUSH_INTERVAL_MS = 30 * MINUTE_MS;

export interface RainAlertState {
  rainState: RainState;
  /** The first of the consecutive dry cycles that followed the last rain. */
  drySinceMs: number | null;
  /** Differs from `rainState` while a push is deferred. */
  lastNotifiedState: RainState;
  lastSentAtMs: number | null;
}

interface RainAlertInput extends AlertInput<RainAlertState> {
  bookmark: SubscribedBookmark;
  observation: RainObservation;
}

/** Returns the state of a new or moved bookmark, which takes `rainState` without a push. */
export function createRainAlertState(
  rainState: RainState,
  lastSentAtMs: number | null = null,
): RainAlertState {
  return { rainState, drySinceMs: null, lastNotifiedState: rainState, lastSentAtMs };
}

export function isSameRainAlertState(first: RainAlertState, second: RainAlertState): boolean {
  return (
    first.rainState === second.rainState &&
    first.drySinceMs === second.drySinceMs &&
    first.lastNotifiedState === second.lastNotifiedState &&
    first.lastSentAtMs === second.lastSentAtMs
  );
}

function applyObservation(state: RainAlertState, observedState: RainState, nowMs: number): RainAlertState {
  if (state.rainState === 'unknown') {
    return createRainAlertState(observedState, state.lastSentAtMs);
  }
  if (observedState === 'raining') {
    return { ...state, rainState: 'raining', drySinceMs: null };
  }
  if (state.rainState === 'dry') {
    return state;
  }
  if (observedState === 'unknown') {
    return { ...state, drySinceMs: null };
  }
  const drySinceMs = state.drySinceMs ?? nowMs;
  return { ...state, rainState: nowMs - drySinceMs >= STOP_DELAY_MS ? 'dry' : 'raining', drySinceMs };
}

export function evaluateRainAlert({
  bookmark,
  observation,
  state: previousState,
  nowMs,
  isQuiet,
}: RainAlertInput): AlertResult<RainAlertState> {
  const state = applyObservation(previousState, observation.rainState, nowMs);
  if (observation.rainState === 'unknown' || state.rainState === state.lastNotifiedState) {
    return { state, notification: null };
  }
  if (isQuiet) {
    return { state: { ...state, lastNotifiedState: state.rainState }, notification: null };
  }
  if (state.lastSentAtMs !== null && nowMs - state.lastSentAtMs < MIN_PUSH_INTERVAL_MS) {
    return { state, notification: null };
  }
  return {
    state: { ...state, lastNotifiedState: state.rainState, lastSentAtMs: nowMs },
    notification:
      state.rainState === 'raining'
        ? createRainStartNotification(bookmark, observation, nowMs)
        : createRainStopNotification(bookmark, state.drySinceMs ?? nowMs),
  };
}
