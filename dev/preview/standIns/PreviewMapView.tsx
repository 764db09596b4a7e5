import {
  Map as MapLibreMap,
  type MapLayerMouseEvent,
  type MapRef,
  type ViewState,
} from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import * as mapLibre from 'maplibre-gl';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { convertToLonLat } from '../../../platform/lonLat';
import type { MapCamera, MapViewProps } from '../../../platform/map';

/** The native map hit-tests a 44-point square. */
const HIT_RADIUS = 22;
const LONG_PRESS_DURATION_MS = 500;

async function loadImages(map: mapLibre.Map, images: MapViewProps['images']): Promise<void> {
  await Promise.all(
    Object.entries(images).map(async ([imageId, assetModule]) => {
      const asset = Asset.fromModule(assetModule);
      const { data } = await map.loadImage(asset.uri);
      map.addImage(imageId, data, { pixelRatio: data.width / (asset.width ?? data.width) });
    }),
  );
}

function getPressedFeatureIds({ target: map, point: { x, y } }: MapLayerMouseEvent): string[] {
  const features = map.queryRenderedFeatures([
    [x - HIT_RADIUS, y - HIT_RADIUS],
    [x + HIT_RADIUS, y + HIT_RADIUS],
  ]);
  return features.flatMap(({ properties }) => properties.id ?? []);
}

function getCamera({ latitude, longitude, zoom }: ViewState): MapCamera {
  return { center: { lat: latitude, lon: longitude }, zoom };
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const { initialCamera, cameraCommand, cameraLimits, onPress, onLongPress, onGestureStart, onCameraIdle } =
    props;
  const mapRef = useRef<MapRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const longPressRef = useRef<{ hasFired: boolean; timer?: ReturnType<typeof setTimeout> }>({
    hasFired: false,
  });

  useEffect(() => {
    if (isLoaded && cameraCommand !== null) {
      const { center, zoom, durationMs } = cameraCommand;
      mapRef.current?.easeTo({ center: convertToLonLat(center), zoom, duration: durationMs });
    }
  }, [isLoaded, cameraCommand]);

  async function handleLoad({ target: map }: mapLibre.MapLibreEvent): Promise<void> {
    await loadImages(map, props.images);
    // Browser tests read what the map draws through this property.
    Object.assign(map.getContainer(), { map });
    setIsLoaded(true);
  }

  function startLongPressTimer({ lngLat }: { lngLat: mapLibre.LngLat }): void {
    cancelLongPressTimer();
    longPressRef.current = {
      hasFired: false,
      timer: setTimeout(() => {
        longPressRef.current.hasFired = true;
        onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng });
      }, LONG_PRESS_DURATION_MS),
    };
  }

  function cancelLongPressTimer(): void {
    clearTimeout(longPressRef.current.timer);
  }

  function handleClick(event: MapLayerMouseEvent): void {
    if (!longPressRef.current.hasFired) {
      onPress?.({ lat: event.lngLat.lat, lon: event.lngLat.lng }, getPressedFeatureIds(event));
    }
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapLib={mapLibre}
      workerUrl="/maplibre-gl-worker.mjs"
      mapStyle={props.mapStyle}
      initialViewState={{
        latitude: initialCamera.center.lat,
        longitude: initialCamera.center.lon,
        zoom: initialCamera.zoom,
      }}
      {...cameraLimits}
      dragRotate={false}
      touchPitch={false}
      attributionControl={false}
      onLoad={handleLoad}
      onClick={handleClick}
      onMouseDown={startLongPressTimer}
      onTouchStart={startLongPressTimer}
      onMouseUp={cancelLongPressTimer}
      onTouchEnd={cancelLongPressTimer}
      onDragStart={cancelLongPressTimer}
      onMoveStart={({ originalEvent }) => originalEvent && onGestureStart?.()}
      onMove={({ viewState }) => props.onCameraMove?.(getCamera(viewState))}
      onMoveEnd={({ viewState }) => onCameraIdle(getCamera(viewState))}
    >
      {isLoaded && props.children}
    </MapLibreMap>
  );
}
