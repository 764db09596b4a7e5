import { convertToLonLat } from '../../../platform/lonLat';
import type { FeatureOverlayProps } from '../../../platform/map';
import { STALE_OPACITY } from '../../../theme/metrics';
import type { AppTheme } from '../../../theme/themes';
import { getMapImageId } from '../basemap/mapImageIds';
import type { MarkerAppearance } from './marker';

/** Every property has a value, because a style expression fails on a missing one. */
export function createMarkerFeatures(
  markers: MarkerAppearance[],
  { scheme, colors }: AppTheme,
): FeatureOverlayProps['features'] {
  return {
    type: 'FeatureCollection',
    features: markers.map((marker) => {
      const properties = {
        id: marker.id,
        kind: marker.kind,
        imageId: marker.imageName === undefined ? '' : getMapImageId(scheme, marker.imageName),
        label: marker.label ?? '',
        secondaryLabel: marker.secondaryLabel ?? '',
        color: colors[marker.isStale ? 'textSecondary' : (marker.color ?? 'textHeading')],
        // Hourly PSI is often just stale, and its small text needs an opaque card.
        opacity: marker.isStale && marker.kind !== 'region' ? STALE_OPACITY : 1,
        rotationDegrees: marker.rotationDegrees ?? 0,
        sortKey: -(marker.priority ?? 0),
      };
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: convertToLonLat(marker) },
        properties,
      };
    }),
  };
}
