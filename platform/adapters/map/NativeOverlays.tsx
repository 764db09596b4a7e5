import { GeoJSONSource, ImageSource, Layer } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { FeatureOverlayProps, RasterOverlayProps } from '../../map';

export function NativeRasterOverlay({
  id,
  imageUri,
  corners,
  paint,
  beforeId,
}: RasterOverlayProps): ReactElement {
  return (
    <ImageSource id={id} url={imageUri} coordinates={corners}>
      <Layer id={id} type="raster" paint={paint} beforeId={beforeId} />
    </ImageSource>
  );
}

/** A source is hit-tested only if it has a handler. The event then bubbles to the map with its features. */
function enableHitTesting(): void {}

export function NativeFeatureOverlay({ id, features, layers }: FeatureOverlayProps): ReactElement {
  return (
    <GeoJSONSource id={id} data={features} onPress={enableHitTesting}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
