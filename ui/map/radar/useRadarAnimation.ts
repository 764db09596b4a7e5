import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { advanceAnimation, selectIsAnimating } from '../../../state/radar/radarPlaybackSlice';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

const FRAME_DURATION_MS = 600;

/** Steps the radar while Animate is on and the map is on screen. */
export function useRadarAnimation(): void {
  const dispatch = useAppDispatch();
  const isAnimating = useAppSelector(selectIsAnimating);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isAnimating || !isScreenActive) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(advanceAnimation()), FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isAnimating, isScreenActive, dispatch]);
}
