import { type ReactElement, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../../platform/ServicesContext';
import { useAppSelector } from '../../../state/hooks';
import { selectGpsPosition } from '../../../state/location/locationSlice';
import { selectMapSelection } from '../../../state/map/mapSlice';
import type { Marker, MarkerAppearance } from './marker';
import { createMarkerFeatures } from './markerFeatures';
import { createUserMarkerLayers, createWeatherMarkerLayers } from './markerLayers';

export function WeatherMarkerOverlay({ markers }: { markers: Marker[] }): ReactElement {
  const { FeatureOverlay } = useServices().map;
  const theme = useTheme();
  const layers = useMemo(() => createWeatherMarkerLayers(theme), [theme]);
  const features = useMemo(() => createMarkerFeatures(markers, theme), [markers, theme]);
  return <FeatureOverlay id="weather-markers" features={features} layers={layers} />;
}

/** The bookmarks' pins, the GPS position and the pin of a long press. */
export function UserMarkerOverlay({ bookmarkMarkers }: { bookmarkMarkers: Marker[] }): ReactElement {
  const { FeatureOverlay } = useServices().map;
  const theme = useTheme();
  const gpsPosition = useAppSelector(selectGpsPosition);
  const selection = useAppSelector(selectMapSelection);
  const layers = useMemo(() => createUserMarkerLayers(theme), [theme]);

  const features = useMemo(() => {
    const markers: MarkerAppearance[] = [...bookmarkMarkers];
    if (gpsPosition !== null) {
      markers.push({ id: 'gps-position', kind: 'position', ...gpsPosition });
    }
    if (selection?.type === 'coordinate') {
      markers.push({ id: 'new-bookmark', kind: 'pin', imageName: 'bookmarkPin', ...selection.coordinate });
    }
    return createMarkerFeatures(markers, theme);
  }, [bookmarkMarkers, gpsPosition, selection, theme]);

  return <FeatureOverlay id="user-markers" features={features} layers={layers} />;
}
