import { useCallback, useSyncExternalStore } from 'react';
import { floorToInterval, MINUTE_MS } from '../../core/time/durations';
import { useServices } from '../../platform/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the start of the current minute, and re-renders at each new minute while the screen is active. */
export function useNowMs(): number {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();

  const subscribeToMinutes = useCallback(
    (onMinuteChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        onMinuteChange();
        timer = setTimeout(scheduleTick, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
      }
      if (isScreenActive) {
        scheduleTick();
      }
      return () => clearTimeout(timer);
    },
    [clock, isScreenActive],
  );

  return useSyncExternalStore(subscribeToMinutes, () => floorToInterval(clock.getNowMs(), MINUTE_MS));
}
