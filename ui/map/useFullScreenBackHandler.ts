import { useEffect } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { fullScreenExited, selectIsFullScreen } from '../../state/map/mapSlice';
import { useIsScreenActive } from '../hooks/useIsScreenActive';

/** Makes Android Back leave full screen instead of the app. */
export function useFullScreenBackHandler(): void {
  const dispatch = useAppDispatch();
  const { interceptBackButton } = useServices();
  const isFullScreen = useAppSelector(selectIsFullScreen);
  const isScreenActive = useIsScreenActive();

  useEffect(
    () =>
      isFullScreen && isScreenActive ? interceptBackButton(() => dispatch(fullScreenExited())) : undefined,
    [isFullScreen, isScreenActive, interceptBackButton, dispatch],
  );
}
