import type { Settings } from '../../core/settings/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings, settingsChanged } from '../../state/settings/settingsSlice';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectSettings), (changes) => dispatch(settingsChanged(changes))];
}
