import {
  Camera,
  type CameraRef,
  Images,
  Map as MapLibreMap,
  type PressEvent,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { convertToCoordinate, convertToLonLat } from '../../lonLat';
import type { MapViewProps } from '../../map';
import { useRegionHandlers } from './useRegionHandlers';

function getFeatureIds(event: PressEvent | PressEventWithFeatures): string[] {
  return 'features' in event ? event.features.map(({ properties }) => String(properties?.id)) : [];
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { initialCamera, cameraCommand, onPress, onLongPress } = props;
  const regionHandlers = useRegionHandlers(props);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({
    center: convertToLonLat(initialCamera.center),
    zoom: initialCamera.zoom,
  });
  // The camera throws on a command that arrives before the native map exists.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (isStyleLoaded && cameraCommand !== null) {
      const { center, zoom, durationMs } = cameraCommand;
      cameraRef.current?.easeTo({ center: convertToLonLat(center), zoom, duration: durationMs });
    }
  }, [isStyleLoaded, cameraCommand]);

  return (
    <MapLibreMap
      testID="map"
      mapStyle={props.mapStyle}
      // A surface view ignores the stack's transitions and flickers while the keyboard resizes it.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={({ nativeEvent }) =>
        onPress?.(convertToCoordinate(nativeEvent.lngLat), getFeatureIds(nativeEvent))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(convertToCoordinate(nativeEvent.lngLat))}
      {...regionHandlers}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...props.cameraLimits} />
      <Images images={props.images} />
      {props.children}
    </MapLibreMap>
  );
}
