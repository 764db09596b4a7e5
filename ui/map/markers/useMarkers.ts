import { useMemo } from 'react';
import { findNearestItem } from '../../../core/geography/coordinate';
import { useAppSelector } from '../../../state/hooks';
import { selectIsNowcastVisible, selectLayer } from '../../../state/map/mapSlice';
import { selectWeather } from '../../../state/weather/weatherSlice';
import { NO_NOWCAST_TEXT, RAIN_STATE_LABELS } from '../../bookmarks/bookmarkTexts';
import { useBookmarks } from '../../bookmarks/useBookmarks';
import { useNowMs } from '../../hooks/useNowMs';
import { useNowcasts } from '../../weather/useNowcasts';
import type { Marker } from './marker';
import { createNowcastMarkers } from './nowcastMarkers';
import { createRegionMarkers } from './regionMarkers';
import { createStationMarkers } from './stationMarkers';

/** Returns the nowcast icons while they are on, and otherwise the selected layer's markers. */
export function useWeatherMarkers(): Marker[] {
  const weather = useAppSelector(selectWeather);
  const layer = useAppSelector(selectLayer);
  const isNowcastVisible = useAppSelector(selectIsNowcastVisible);
  const nowcasts = useNowcasts();
  const nowMs = useNowMs();

  return useMemo(() => {
    if (isNowcastVisible) {
      return createNowcastMarkers(nowcasts);
    }
    if (layer === 'psi' || layer === 'pm25') {
      return createRegionMarkers(layer, weather.regions?.data ?? [], nowMs);
    }
    return createStationMarkers(layer, weather[layer]?.data ?? [], nowMs);
  }, [weather, layer, isNowcastVisible, nowcasts, nowMs]);
}

export function useBookmarkMarkers(): Marker[] {
  const bookmarks = useBookmarks();
  const nowcasts = useNowcasts();

  return useMemo(
    () =>
      bookmarks.map(({ id, name, lat, lon, rainAlert, lastRainState }) => ({
        id,
        lat,
        lon,
        kind: 'pin',
        imageName: 'bookmarkPin',
        callout: {
          title: name,
          value: rainAlert ? RAIN_STATE_LABELS[lastRainState] : 'Rain alert off',
          detail: findNearestItem(nowcasts, { lat, lon })?.text ?? NO_NOWCAST_TEXT,
        },
      })),
    [bookmarks, nowcasts],
  );
}
