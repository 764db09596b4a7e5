import type { Position } from '../geometry/geoJsonSchemas';

export interface Label {
  name: string;
  kind: 'capital' | 'country' | 'island' | 'nature' | 'neighbour' | 'sea' | 'subzone' | 'town' | 'water';
  /** From 1 to 4. A lower rank appears at a lower zoom and wins a collision. */
  rank: number;
  position: Position;
  /** Clockwise. */
  rotationDegrees?: number;
}
