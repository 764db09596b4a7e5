import { useIsFocused } from 'expo-router';
import { selectIsInForeground } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';

/** False in the background and under another screen, where timers, animations and GPS must stop. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  return isFocused && isInForeground;
}
