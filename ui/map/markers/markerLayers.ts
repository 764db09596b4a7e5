import type { CircleLayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureLayer } from '../../../platform/map';
import type { AppTheme } from '../../../theme/themes';
import { ANCHOR_IDS } from '../basemap/createMapStyle';
import { interpolateByZoom, matchProperty } from '../basemap/expressions';
import type { MarkerKind } from './marker';

type SymbolLayout = SymbolLayerSpecification['layout'];

const IMAGE: SymbolLayout = { 'icon-image': ['get', 'imageId'], 'symbol-sort-key': ['get', 'sortKey'] };
const LABEL: SymbolLayout = {
  'text-field': ['get', 'label'],
  'text-font': ['FigtreeBold'],
  'text-padding': 0,
};
const OVERLAP: SymbolLayout = { 'icon-allow-overlap': true, 'text-allow-overlap': true };

function createSymbolLayer(id: string, kind: MarkerKind, layout: SymbolLayout): FeatureLayer {
  return {
    id,
    type: 'symbol',
    filter: matchProperty('kind', kind),
    layout,
    paint: { 'icon-opacity': ['get', 'opacity'], 'text-color': ['get', 'color'] },
  };
}

function createCircleLayer(
  id: string,
  kind: MarkerKind,
  paint: CircleLayerSpecification['paint'],
): FeatureLayer {
  return { id, type: 'circle', filter: matchProperty('kind', kind), paint };
}

function anchorLayers(beforeId: string, layers: FeatureLayer[]): FeatureLayer[] {
  return layers.map((layer) => ({ ...layer, beforeId }));
}

// The cards go over the pins, which would otherwise hide their digits.
const REGION_LAYERS = anchorLayers(ANCHOR_IDS.regionCards, [
  createSymbolLayer('region-cards', 'region', {
    ...IMAGE,
    ...LABEL,
    ...OVERLAP,
    // Below zoom 9 the regions are closer together than a full-size card is tall.
    'icon-size': interpolateByZoom([8, 0.5], [9.1, 1]),
    'text-size': interpolateByZoom([8, 6.5], [9.1, 13]),
    'text-offset': [0, -0.5],
  }),
  createSymbolLayer('region-bands', 'region', {
    ...OVERLAP,
    'text-field': ['get', 'secondaryLabel'],
    'text-font': ['FigtreeSemiBold'],
    'text-size': interpolateByZoom([8, 5], [9.1, 10]),
    'text-offset': [0, 0.9],
  }),
]);

export function createWeatherMarkerLayers({ colors }: AppTheme): FeatureLayer[] {
  const stationLayers = anchorLayers(ANCHOR_IDS.weatherMarkers, [
    createCircleLayer('station-dots', 'dot', {
      'circle-radius': interpolateByZoom([9, 2.5], [12, 5]),
      'circle-color': colors.floatingSurface,
      'circle-stroke-color': colors.textSecondary,
      'circle-stroke-width': 1,
      'circle-stroke-opacity': ['get', 'opacity'],
    }),
    createSymbolLayer('station-bubbles', 'bubble', {
      ...IMAGE,
      ...LABEL,
      'icon-size': interpolateByZoom([9, 0.94], [12, 1.2]),
      'text-size': interpolateByZoom([9, 12], [12, 15]),
    }),
    {
      id: 'wind-arrows',
      type: 'symbol',
      filter: matchProperty('kind', 'wind'),
      layout: {
        ...IMAGE,
        ...LABEL,
        'icon-rotate': ['get', 'rotationDegrees'],
        'icon-size': 0.9,
        'text-size': 13,
        'text-anchor': 'left',
        'text-offset': [1.2, 0],
      },
      paint: {
        'icon-opacity': ['get', 'opacity'],
        'text-color': ['get', 'color'],
        'text-halo-color': colors.floatingSurface,
        'text-halo-width': 1.5,
      },
    },
    createSymbolLayer('nowcast-icons', 'icon', {
      ...IMAGE,
      ...OVERLAP,
      'icon-size': interpolateByZoom([8.8, 0.74], [11, 1.3]),
    }),
  ]);
  return [...stationLayers, ...REGION_LAYERS];
}

export function createUserMarkerLayers({ colors }: AppTheme): FeatureLayer[] {
  // The dot goes under the stations' values. Its halo is wider than a bubble, so it always shows.
  const positionLayers = anchorLayers(ANCHOR_IDS.gpsPosition, [
    createCircleLayer('position-halo', 'position', {
      'circle-radius': 20,
      'circle-color': colors.textHeading,
      'circle-opacity': 0.18,
    }),
    createCircleLayer('position-dot', 'position', {
      'circle-radius': 5,
      'circle-color': colors.textHeading,
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': 2.5,
    }),
  ]);
  const pinLayers = anchorLayers(ANCHOR_IDS.pins, [
    createSymbolLayer('pins', 'pin', {
      ...IMAGE,
      ...OVERLAP,
      'icon-anchor': 'bottom',
      'icon-ignore-placement': true,
      'icon-size': interpolateByZoom([9, 0.7], [11, 1]),
    }),
  ]);
  return [...positionLayers, ...pinLayers];
}
