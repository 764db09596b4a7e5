import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../../../theme/mapColors';
import { selectSourceLayer } from './basemapSource';
import { interpolateByZoom } from './expressions';

export function createTransportLayers(colors: MapColors): LayerSpecification[] {
  const { NSL, NEL, CCL, DTL, EWL } = colors.railLines;
  return [
    {
      id: 'runways',
      type: 'line',
      ...selectSourceLayer('runways'),
      paint: { 'line-color': colors.runway, 'line-width': interpolateByZoom([10, 1], [14, 9]) },
    },
    {
      id: 'rail-lines',
      type: 'line',
      ...selectSourceLayer('rail'),
      minzoom: 10,
      layout: { 'line-join': 'round' },
      paint: {
        // The default covers the East West Line and its Changi Airport branch.
        'line-color': ['match', ['get', 'line'], 'NSL', NSL, 'NEL', NEL, 'CCL', CCL, 'DTL', DTL, EWL],
        'line-width': interpolateByZoom([10, 0.8], [14, 2.2]),
        'line-opacity': interpolateByZoom([10, 0], [11.5, 0.8]),
      },
    },
    {
      id: 'rail-stations',
      type: 'circle',
      ...selectSourceLayer('stations'),
      minzoom: 11.8,
      paint: {
        'circle-radius': interpolateByZoom([12, 2], [14, 3.5]),
        'circle-color': colors.railStation,
        'circle-stroke-color': colors.secondaryLabel,
        'circle-stroke-width': 1,
      },
    },
  ];
}
