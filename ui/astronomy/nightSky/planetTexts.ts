import { formatEventTime } from '../../../core/astronomy/eventTime';
import type { PlanetVisibility } from '../../../core/astronomy/planet';
import { formatPeriod } from '../astronomyTexts';

const DIRECTIONS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const DEGREES_PER_DIRECTION = 360 / DIRECTIONS.length;
const LOW_ALTITUDE_DEGREES = 20;
const HIGH_ALTITUDE_DEGREES = 50;
const OVERHEAD_ALTITUDE_DEGREES = 75;

const BRIGHTNESS_LABELS = [
  { maximumMagnitude: -3.5, label: 'Brilliant' },
  { maximumMagnitude: -1.5, label: 'Very bright' },
  { maximumMagnitude: 0.5, label: 'Bright' },
  { maximumMagnitude: 1.5, label: 'Fairly bright' },
];

export function describeBrightness(magnitude: number): string {
  return BRIGHTNESS_LABELS.find(({ maximumMagnitude }) => magnitude <= maximumMagnitude)?.label ?? 'Faint';
}

export function describeVisibleTime({
  start,
  end,
  isVisibleAtDusk,
  isVisibleAtDawn,
}: PlanetVisibility): string {
  if (isVisibleAtDusk) {
    return isVisibleAtDawn ? 'all night' : `until ${formatEventTime(end.time)}`;
  }
  return isVisibleAtDawn
    ? `from ${formatEventTime(start.time)}`
    : formatPeriod({ start: start.time, end: end.time });
}

/** Says where the planet first shows: "High in the west at dusk" or "Rises in the east". */
export function describeFirstSighting({ start, isVisibleAtDusk }: PlanetVisibility): string {
  const direction = DIRECTIONS[Math.round(start.azimuthDegrees / DEGREES_PER_DIRECTION) % DIRECTIONS.length];
  if (!isVisibleAtDusk) {
    return `Rises in the ${direction}`;
  }
  if (start.altitudeDegrees >= OVERHEAD_ALTITUDE_DEGREES) {
    return 'Overhead at dusk';
  }
  if (start.altitudeDegrees >= HIGH_ALTITUDE_DEGREES) {
    return `High in the ${direction} at dusk`;
  }
  return `${start.altitudeDegrees < LOW_ALTITUDE_DEGREES ? 'Low in' : 'In'} the ${direction} at dusk`;
}

/** Returns "No planets", "1 planet" or "4 planets". */
export function formatPlanetCount(planetCount: number): string {
  if (planetCount === 0) {
    return 'No planets';
  }
  return planetCount === 1 ? '1 planet' : `${planetCount} planets`;
}
