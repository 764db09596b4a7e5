import { Body, Constellation, EquatorFromVector, Illumination } from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import {
  type Planet,
  type PlanetName,
  planetNameSchema,
  type PlanetPosition,
  type PlanetVisibility,
} from '../../core/astronomy/planet';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { addDays, formatTimestamp } from '../../core/time/singaporeTime';
import { findAltitudeCrossingMs, findTransitMs, getHorizontalPosition } from './ephemeris';
import { clampToInterval, getDateInterval, getDurationMs, type Interval } from './interval';
import { findSunAltitudeMs } from './sunTimes';
import { findVisibleInterval } from './visibleInterval';

// Haze and buildings hide anything lower.
const MIN_ALTITUDE_DEGREES = 5;
const MIN_VISIBLE_DURATION_MS = 10 * MINUTE_MS;

// A brighter planet shows in brighter twilight.
const TWILIGHT_LIMITS = [
  { maximumMagnitude: -3, sunAltitudeDegrees: -3 },
  { maximumMagnitude: 0, sunAltitudeDegrees: -6 },
  { maximumMagnitude: 1.5, sunAltitudeDegrees: -9 },
];
const FAINT_PLANET_SUN_ALTITUDE_DEGREES = -12;

/** Returns the sun altitude below which the sky is dark enough for a planet of `magnitude`. */
function getMaxSunAltitudeDegrees(magnitude: number): number {
  const limit = TWILIGHT_LIMITS.find(({ maximumMagnitude }) => magnitude <= maximumMagnitude);
  return limit?.sunAltitudeDegrees ?? FAINT_PLANET_SUN_ALTITUDE_DEGREES;
}

function findNightInterval(date: string, maxSunAltitudeDegrees: number): Interval {
  return {
    startMs: findSunAltitudeMs(date, 'setting', maxSunAltitudeDegrees),
    endMs: findSunAltitudeMs(addDays(date, 1), 'rising', maxSunAltitudeDegrees),
  };
}

function getPlanetPosition(body: Body, timeMs: number): PlanetPosition {
  return { time: formatTimestamp(timeMs), ...getHorizontalPosition(body, timeMs) };
}

function findVisibility(body: Body, night: Interval): PlanetVisibility | null {
  const visibleInterval = findVisibleInterval(night, (direction, interval) =>
    findAltitudeCrossingMs(body, direction, interval, MIN_ALTITUDE_DEGREES),
  );
  if (visibleInterval === null || getDurationMs(visibleInterval) < MIN_VISIBLE_DURATION_MS) {
    return null;
  }

  // A body that is up is within about 6 hours of its transit.
  const transitMs = findTransitMs(body, visibleInterval.startMs - 12 * HOUR_MS);
  return {
    start: getPlanetPosition(body, visibleInterval.startMs),
    peak: getPlanetPosition(body, clampToInterval(transitMs, visibleInterval)),
    end: getPlanetPosition(body, visibleInterval.endMs),
    isVisibleAtDusk: visibleInterval.startMs === night.startMs,
    isVisibleAtDawn: visibleInterval.endMs === night.endMs,
  };
}

function computePlanet(name: PlanetName, date: string): Planet {
  const body = Body[name];
  const midnight = new Date(getDateInterval(date).endMs);
  const { mag: magnitude, gc: geocentricVector } = Illumination(body, midnight);
  const { ra, dec } = EquatorFromVector(geocentricVector);
  return {
    name,
    magnitude: roundToDecimals(magnitude, 1),
    constellation: Constellation(ra, dec).name,
    visibility: findVisibility(body, findNightInterval(date, getMaxSunAltitudeDegrees(magnitude))),
  };
}

function getSortKey({ visibility }: Planet): number {
  return visibility === null ? Number.MAX_SAFE_INTEGER : Date.parse(visibility.start.time);
}

/** Returns the naked-eye planets for the night that starts on `date`, in order of appearance. */
export function computePlanets(date: string): Planet[] {
  return planetNameSchema.options
    .map((name) => computePlanet(name, date))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
