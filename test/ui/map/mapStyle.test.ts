import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { type AppTheme, THEMES } from '../../../theme/themes';
import { createMapStyle } from '../../../ui/map/basemap/createMapStyle';
import { createUserMarkerLayers, createWeatherMarkerLayers } from '../../../ui/map/markers/markerLayers';
import { createCoverageOverlayProps } from '../../../ui/map/radar/radarCoverage';
import { createRadarOverlayProps } from '../../../ui/map/radar/radarOverlayProps';
import { createRadarFrame, NOON_MS } from '../../factories/weather';

// The validator requires {range}, which MapLibre Native does not.
const URLS = {
  tilesUrl: 'pmtiles://file:///singapore.pmtiles',
  glyphsUrl: 'file:///{fontstack}.pbf?{range}',
};

function createOverlays(theme: AppTheme) {
  const frame = { ...createRadarFrame(), timeMs: NOON_MS, fileName: 'frame.png' };
  const rasters = createRadarOverlayProps({
    frames: [frame],
    displayedFrame: frame,
    isShadowVisible: true,
    nowMs: NOON_MS,
    getFileUri: (fileName) => `file:///${fileName}`,
  });
  return {
    sources: {
      markers: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      ...Object.fromEntries(
        rasters.map(({ id, imageUri, corners }) => [
          id,
          { type: 'image', url: imageUri, coordinates: corners },
        ]),
      ),
    },
    layers: [
      ...rasters.map(({ id, paint, beforeId }) => ({ id, type: 'raster', source: id, paint, beforeId })),
      ...[
        ...createWeatherMarkerLayers(theme),
        ...createUserMarkerLayers(theme),
        ...createCoverageOverlayProps(frame.bounds, theme).layers,
      ].map((layer) => ({
        ...layer,
        source: 'markers',
      })),
    ],
  };
}

test.each(['light', 'dark'])('the %s style is valid with every overlay on it', (scheme) => {
  const style = createMapStyle(scheme, URLS);
  const overlays = createOverlays(THEMES[scheme]);

  const errors = validateStyleMin({
    ...style,
    sources: { ...style.sources, ...overlays.sources },
    layers: [...style.layers, ...overlays.layers],
  });

  expect(errors).toEqual([]);
});

test('anchors every overlay layer to a layer of the style', () => {
  const styleLayerIds = createMapStyle('light', URLS).layers.map(({ id }) => id);

  const unanchoredLayers = createOverlays(THEMES.light).layers.filter(
    ({ beforeId }) => !styleLayerIds.includes(beforeId),
  );

  expect(unanchoredLayers).toEqual([]);
});
