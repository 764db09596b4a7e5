import type { MapImageName } from '../../../assets/map/mapImages';
import type { Coordinate } from '../../../core/geography/coordinate';
import type { ColorToken } from '../../../theme/colors';

/** Selects the style layers that draw a marker. */
export type MarkerKind = 'dot' | 'bubble' | 'wind' | 'region' | 'icon' | 'pin' | 'position';

export interface MarkerAppearance extends Coordinate {
  id: string;
  kind: MarkerKind;
  imageName?: MapImageName;
  label?: string;
  secondaryLabel?: string;
  color?: ColorToken;
  rotationDegrees?: number;
  /** Where markers collide, the one with the highest priority is drawn. */
  priority?: number;
  isStale?: boolean;
}

/** A marker that has a callout. Screen readers are given the same texts. */
export interface Marker extends MarkerAppearance {
  callout: { title: string; value: string; detail: string };
  /** The observation's time. */
  timeMs?: number;
}
