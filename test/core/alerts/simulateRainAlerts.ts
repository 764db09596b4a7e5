import { createRainAlertState, evaluateRainAlert } from '../../../core/alerts/rainAlert';
import type { RainObservation } from '../../../core/alerts/rainObservation';
import type { RainState } from '../../../core/bookmarks/bookmark';
import { MINUTE_MS } from '../../../core/time/durations';
import { OFFICE } from '../../factories/subscription';
import { NOON_MS } from '../../factories/weather';

export const STARTED = 'Rain started near Office';
export const STOPPED = 'Rain stopped near Office';

export interface RainCycle {
  observedState: RainState;
  isQuiet: boolean;
}

/** Runs `cycles` 5 minutes apart, the first at noon, which is minute 0. */
export function simulateRainAlerts(cycles: RainCycle[], initialState: RainState = 'dry') {
  let state = createRainAlertState(initialState);
  const pushes = [];
  for (const [cycleIndex, { observedState, isQuiet }] of cycles.entries()) {
    const minute = cycleIndex * 5;
    const nowMs = NOON_MS + minute * MINUTE_MS;
    const observation: RainObservation =
      observedState === 'raining'
        ? { rainState: 'raining', intensity: 'heavy', timeMs: nowMs }
        : { rainState: observedState };
    const result = evaluateRainAlert({ bookmark: OFFICE, observation, state, nowMs, isQuiet });
    state = result.state;
    if (result.notification !== null) {
      pushes.push({ cycleIndex, minute, ...result.notification });
    }
  }
  return { state, pushes };
}
