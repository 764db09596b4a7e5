import type { Bounds } from '../../../core/geography/coordinate';
import type { FeatureOverlayProps } from '../../../platform/map';
import type { AppTheme } from '../../../theme/themes';
import { ANCHOR_IDS } from '../basemap/createMapStyle';
import { getCorners } from './radarOverlayProps';

const COVERAGE_ID = 'radar-coverage';

/** Outlines the radar image, so that rain cut off at its edge does not look as if it ended there. */
export function createCoverageOverlayProps(bounds: Bounds, { colors }: AppTheme): FeatureOverlayProps {
  const corners = getCorners(bounds);
  return {
    id: COVERAGE_ID,
    features: {
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          properties: { id: COVERAGE_ID },
          geometry: { type: 'LineString', coordinates: [...corners, corners[0]] },
        },
      ],
    },
    layers: [
      {
        id: COVERAGE_ID,
        type: 'line',
        beforeId: ANCHOR_IDS.radarShadow,
        paint: {
          'line-color': colors.outline,
          'line-opacity': 0.45,
          'line-width': 0.75,
          'line-dasharray': [4, 4],
        },
      },
    ],
  };
}
