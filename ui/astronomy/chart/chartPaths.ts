import { area, line } from 'd3-shape';
import type { ChartPoint } from './chartDefinition';

export function createLinePath(points: ChartPoint[]): string {
  return line()(points) ?? '';
}

/** Returns the outline of the region between `points` and the horizontal line at `baselineY`. */
export function createAreaPath(points: ChartPoint[], baselineY: number): string {
  return area().y0(baselineY)(points) ?? '';
}
