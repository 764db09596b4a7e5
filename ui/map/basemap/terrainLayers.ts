import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../../../theme/mapColors';
import { selectSourceLayer } from './basemapSource';
import { interpolateByZoom, matchProperty } from './expressions';

/** Sea, land and district boundaries, which are drawn under the radar. */
export function createTerrainLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.sea } },
    {
      id: 'shallows',
      type: 'line',
      ...selectSourceLayer('singapore-land'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.shallows,
        'line-width': interpolateByZoom([8, 5], [13, 14]),
        'line-blur': interpolateByZoom([8, 4], [13, 11]),
      },
    },
    {
      id: 'foreign-land',
      type: 'fill',
      ...selectSourceLayer('neighbour-land'),
      paint: { 'fill-color': colors.foreignLand, 'fill-outline-color': colors.foreignCoast },
    },
    {
      id: 'land',
      type: 'fill',
      ...selectSourceLayer('singapore-land'),
      paint: { 'fill-color': colors.land },
    },
    {
      id: 'land-use',
      type: 'fill',
      ...selectSourceLayer('landuse'),
      paint: { 'fill-color': ['case', matchProperty('kind', 'green'), colors.park, colors.airport] },
    },
    {
      id: 'subzone-boundaries',
      type: 'line',
      ...selectSourceLayer('district-lines'),
      filter: matchProperty('kind', 'subzone'),
      minzoom: 10,
      paint: { 'line-color': colors.subzoneBoundary, 'line-width': interpolateByZoom([10, 0.2], [14, 1.2]) },
    },
    {
      id: 'area-boundaries',
      type: 'line',
      ...selectSourceLayer('district-lines'),
      filter: matchProperty('kind', 'area'),
      paint: { 'line-color': colors.areaBoundary, 'line-width': interpolateByZoom([9, 0.5], [14, 1.6]) },
    },
  ];
}

/** Drawn over the radar, so that the island's outline shows through a storm. */
export function createCoastLayer(colors: MapColors): LayerSpecification {
  return {
    id: 'coast',
    type: 'line',
    ...selectSourceLayer('singapore-land'),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.coast, 'line-width': interpolateByZoom([9, 0.6], [13, 1]) },
  };
}
