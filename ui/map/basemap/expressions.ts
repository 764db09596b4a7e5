import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

type ZoomStop = [zoom: number, value: number];

export function interpolateByZoom(from: ZoomStop, to: ZoomStop): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...from, ...to];
}

export function matchProperty(name: string, value: string | number | boolean): ExpressionSpecification {
  return ['==', ['get', name], value];
}
