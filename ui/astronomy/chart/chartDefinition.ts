import type { ComponentType } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';

export type ChartPoint = [x: number, y: number];

/** One day's curve in points, from the plot's top left corner. */
export interface ChartGeometry {
  width: number;
  height: number;
  points: ChartPoint[];
  getX: (timeMs: number) => number;
  getY: (value: number) => number;
}

export interface PlotProps {
  day: AstroDay;
  geometry: ChartGeometry;
}

/** What distinguishes the sun, moon and tide charts. */
export interface ChartDefinition {
  /** The chart's name for screen readers. */
  label: string;
  height: number;
  /** The values at the bottom and top edges. */
  valueRange: { min: number; max: number };
  getValue: (day: AstroDay, timeMs: number) => number;
  /** Returns the timestamps that a drag snaps to. */
  listEvents: (day: AstroDay) => string[];
  /** Everything that is independent of the time cursor. */
  Plot: ComponentType<PlotProps>;
  /** Centred on the curve at the time cursor. */
  Marker: ComponentType<{ day: AstroDay; timeMs: number }>;
}
