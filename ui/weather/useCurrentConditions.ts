import { useMemo } from 'react';
import type { Coordinate } from '../../core/geography/coordinate';
import { type CurrentConditions, getCurrentConditions } from '../../core/weather/currentConditions';
import { useAppSelector } from '../../state/hooks';
import { selectWeather } from '../../state/weather/weatherSlice';
import { useNowMs } from '../hooks/useNowMs';

export function useCurrentConditions({ lat, lon }: Coordinate): CurrentConditions {
  const weather = useAppSelector(selectWeather);
  const nowMs = useNowMs();
  return useMemo(() => getCurrentConditions(weather, { lat, lon }, nowMs), [weather, lat, lon, nowMs]);
}
