import { type Bounds, type Coordinate, isWithinBounds } from '../geography/coordinate';

/** Intensity levels from 0 to 33 in row-major order. Row 0 is the northern edge. */
export interface LevelGrid {
  width: number;
  height: number;
  levels: Uint8Array;
}

export interface RadarGrid extends LevelGrid {
  timeMs: number;
  bounds: Bounds;
}

/** Returns undefined when `coordinate` is outside the bounds of `grid`. */
export function getRadarLevel(grid: RadarGrid, coordinate: Coordinate): number | undefined {
  if (!isWithinBounds(coordinate, grid.bounds)) {
    return undefined;
  }
  const [south, west, north, east] = grid.bounds;
  const column = Math.floor(((coordinate.lon - west) / (east - west)) * grid.width);
  const row = Math.floor(((north - coordinate.lat) / (north - south)) * grid.height);
  // The southern and eastern edges belong to the last row and column.
  return grid.levels[Math.min(row, grid.height - 1) * grid.width + Math.min(column, grid.width - 1)];
}
