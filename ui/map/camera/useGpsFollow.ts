import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { watchGpsPosition } from '../../../state/map/gpsFollowThunks';
import { selectIsFollowingGps } from '../../../state/map/mapSlice';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

/** Runs the GPS only while follow is on and the map is on screen. */
export function useGpsFollow(): void {
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector(selectIsFollowingGps);
  const isScreenActive = useIsScreenActive();

  useEffect(
    () => (isFollowing && isScreenActive ? dispatch(watchGpsPosition()) : undefined),
    [isFollowing, isScreenActive, dispatch],
  );
}
