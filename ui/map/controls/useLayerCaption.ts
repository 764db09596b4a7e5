import { formatDayAndMonth, getStartOfDayMs } from '../../../core/time/singaporeTime';
import type { WeatherSourceKey } from '../../../core/weather/weatherCache';
import { useAppSelector } from '../../../state/hooks';
import { selectIsNowcastVisible, selectLayer } from '../../../state/map/mapSlice';
import { selectWeather } from '../../../state/weather/weatherSlice';
import { DATA_UNAVAILABLE_MESSAGE } from '../../weather/SourceNotices';
import { useSourceStatus } from '../../weather/useSourceStatus';
import { LAYER_DEFINITIONS } from '../layerDefinitions';
import { findSharedPsiPeriodLabel } from '../markers/regionMarkers';

interface LayerCaption {
  sourceKey: WeatherSourceKey;
  caption: string;
  note?: string;
}

function useHotspotNote(): string | undefined {
  const hotspots = useAppSelector((state) => selectWeather(state).hotspots?.data);
  const { isUnavailable } = useSourceStatus('hotspots');
  if (hotspots !== undefined) {
    return `Sumatra hotspots: ${hotspots.count} on ${formatDayAndMonth(getStartOfDayMs(hotspots.date))}`;
  }
  return isUnavailable ? `Hotspots: ${DATA_UNAVAILABLE_MESSAGE}` : undefined;
}

/** Describes the weather markers that are on the map. */
export function useLayerCaption(): LayerCaption {
  const layer = useAppSelector(selectLayer);
  const isNowcastVisible = useAppSelector(selectIsNowcastVisible);
  const regions = useAppSelector((state) => selectWeather(state).regions?.data);
  const hotspotNote = useHotspotNote();

  if (isNowcastVisible) {
    return { sourceKey: 'nowcast', caption: '2-hour nowcast' };
  }
  if (layer === 'psi') {
    const periodLabel = findSharedPsiPeriodLabel(regions ?? []);
    return { sourceKey: 'regions', caption: periodLabel ? `${periodLabel} PSI` : 'PSI', note: hotspotNote };
  }
  return LAYER_DEFINITIONS[layer];
}
