import { useMemo } from 'react';
import { listNowcasts, type Nowcast } from '../../core/weather/currentConditions';
import { useAppSelector } from '../../state/hooks';
import { selectWeather } from '../../state/weather/weatherSlice';
import { useNowMs } from '../hooks/useNowMs';

/** Returns the valid nowcast of every area. */
export function useNowcasts(): Nowcast[] {
  const entry = useAppSelector((state) => selectWeather(state).nowcast);
  const nowMs = useNowMs();
  return useMemo(() => listNowcasts(entry, nowMs), [entry, nowMs]);
}
