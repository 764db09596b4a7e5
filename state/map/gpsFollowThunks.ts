import { isInSingapore } from '../../core/geography/singapore';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { positionReceived } from '../location/locationSlice';
import { updatePosition } from '../location/locationThunks';
import { settingsChanged } from '../settings/settingsSlice';
import { showWarning } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { fitIsland } from './cameraThunks';
import { selectionChanged, selectIsFollowingGps } from './mapSlice';

export function startGpsFollow(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    // `watchGpsPosition` acts on the answer. It starts as soon as follow is on, so the prompt comes first.
    await Promise.allSettled([location.requestPermission()]);
    dispatch(selectionChanged(null));
    dispatch(settingsChanged({ followGps: true }));
  };
}

/** Ends GPS follow, and tells the user why, unless there is a fix in Singapore. */
function verifyGpsFollow(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = await dispatch(updatePosition({ shouldPrompt: false }));
    if (result.position === null && selectIsFollowingGps(getState())) {
      dispatch(fitIsland());
      dispatch(showWarning(`${result.failureMessage} — showing all of Singapore`));
    }
  };
}

export function watchGpsPosition(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { location }) => {
    void dispatch(verifyGpsFollow());
    return location.watchPosition(
      (position) => {
        dispatch(positionReceived(position));
        if (!isInSingapore(position)) {
          void dispatch(verifyGpsFollow());
        }
      },
      () => void dispatch(verifyGpsFollow()),
    );
  };
}
