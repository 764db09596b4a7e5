import type { Coordinate } from '../../core/geography/coordinate';
import { isInSingapore } from '../../core/geography/singapore';
import { SECOND_MS } from '../../core/time/durations';
import { applyTimeout } from '../async/applyTimeout';
import { showWarning } from '../toast/toastSlice';
import type { AppThunk, StoreContext } from '../types';
import { refreshRequested } from '../weather/weatherSlice';
import { positionCleared, positionReceived } from './locationSlice';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** `failureMessage` is shown to the user. */
type PositionResult = { position: Coordinate } | { position: null; failureMessage: string };

/** Gets one GPS fix. `shouldPrompt` is true only in response to a tap. */
export function updatePosition({
  shouldPrompt,
}: {
  shouldPrompt: boolean;
}): AppThunk<Promise<PositionResult>> {
  return async (dispatch, _getState, { location }) => {
    try {
      const permission = await (shouldPrompt ? location.requestPermission() : location.getPermission());
      if (permission !== 'granted') {
        dispatch(positionCleared());
        return { position: null, failureMessage: 'Location off' };
      }
      const position = await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
      dispatch(positionReceived(position));
      return isInSingapore(position)
        ? { position }
        : { position: null, failureMessage: "You're outside Singapore" };
    } catch {
      return { position: null, failureMessage: "Couldn't find your location" };
    }
  };
}

/** Gets a fix in response to a tap. Resolves to null, and tells the user why, when there is none in Singapore. */
export function requestPosition(): AppThunk<Promise<Coordinate | null>> {
  return async (dispatch) => {
    const result = await dispatch(updatePosition({ shouldPrompt: true }));
    if (result.position === null) {
      dispatch(showWarning(result.failureMessage));
    }
    return result.position;
  };
}

export function startPositionRefresh({ dispatch, startListening }: StoreContext): void {
  startListening({
    actionCreator: refreshRequested,
    async effect() {
      await dispatch(updatePosition({ shouldPrompt: false }));
    },
  });
}
