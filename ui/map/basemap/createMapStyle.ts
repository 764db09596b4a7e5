import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { BasemapUrls } from '../../../platform/map';
import type { ColorScheme } from '../../../theme/colors';
import { MAP_COLORS } from '../../../theme/mapColors';
import { BASEMAP_SOURCE_ID } from './basemapSource';
import { createLabelLayers } from './labelLayers';
import { createCoastLayer, createTerrainLayers } from './terrainLayers';
import { createTransportLayers } from './transportLayers';

/** Invisible layers for overlays to use as `beforeId`. Android adds sources in no fixed order. */
export const ANCHOR_IDS = {
  radarShadow: 'anchor-radar-shadow',
  radar: 'anchor-radar',
  gpsPosition: 'anchor-gps-position',
  weatherMarkers: 'anchor-weather-markers',
  pins: 'anchor-pins',
  regionCards: 'anchor-region-cards',
};

function createAnchorLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

export function createMapStyle(
  scheme: ColorScheme,
  { tilesUrl, glyphsUrl }: BasemapUrls,
): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: tilesUrl } },
    layers: [
      ...createTerrainLayers(colors),
      ...createTransportLayers(colors),
      createAnchorLayer(ANCHOR_IDS.radarShadow),
      createAnchorLayer(ANCHOR_IDS.radar),
      createCoastLayer(colors),
      ...createLabelLayers(colors),
      createAnchorLayer(ANCHOR_IDS.gpsPosition),
      createAnchorLayer(ANCHOR_IDS.weatherMarkers),
      createAnchorLayer(ANCHOR_IDS.pins),
      createAnchorLayer(ANCHOR_IDS.regionCards),
    ],
  };
}
