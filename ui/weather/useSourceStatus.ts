import { shallowEqual } from 'react-redux';
import type { WeatherSourceKey } from '../../core/weather/weatherCache';
import { useAppSelector } from '../../state/hooks';
import { selectSourceStatus, type SourceStatus } from '../../state/weather/sourceStatus';

export function useSourceStatus(...sourceKeys: WeatherSourceKey[]): SourceStatus {
  return useAppSelector((state) => selectSourceStatus(state, sourceKeys), shallowEqual);
}
