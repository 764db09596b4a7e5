import {
  AngleBetween,
  Body,
  type EclipseEvent,
  EclipseKind,
  type LocalSolarEclipseInfo,
  NextLocalSolarEclipse,
  SearchLocalSolarEclipse,
} from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import type { Eclipse } from '../../core/astronomy/skyEvent';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { getAngularRadiusDegrees, getObscuration, MOON_RADIUS_KM, SUN_RADIUS_KM } from './discGeometry';
import { convertToMs, findHorizonCrossingMs, getEquatorialCoordinates, OBSERVER } from './ephemeris';
import { clampToInterval, formatInterval, intersectIntervals, type Interval } from './interval';
import { findVisibleInterval } from './visibleInterval';

const MIN_PERCEPTIBLE_OBSCURATION = 0.01;

function getSunObscuration(timeMs: number): number {
  const sun = getEquatorialCoordinates(Body.Sun, new Date(timeMs)).vec;
  const moon = getEquatorialCoordinates(Body.Moon, new Date(timeMs)).vec;
  return getObscuration(
    getAngularRadiusDegrees(SUN_RADIUS_KM, sun),
    getAngularRadiusDegrees(MOON_RADIUS_KM, moon),
    AngleBetween(sun, moon),
  );
}

function getPhaseInterval(start: EclipseEvent, end: EclipseEvent): Interval {
  return { startMs: convertToMs(start.time), endMs: convertToMs(end.time) };
}

/** Returns null when no perceptible part of `eclipse` is above the horizon. */
function findVisiblePart(eclipse: LocalSolarEclipseInfo): Eclipse | null {
  const partialInterval = getPhaseInterval(eclipse.partial_begin, eclipse.partial_end);
  const visibleInterval = findVisibleInterval(partialInterval, (direction, interval) =>
    findHorizonCrossingMs(Body.Sun, direction, interval),
  );
  if (visibleInterval === null) {
    return null;
  }

  // eclipse.peak and eclipse.obscuration can refer to a time at which the sun is below the horizon.
  const peakMs = clampToInterval(convertToMs(eclipse.peak.time), visibleInterval);
  const obscuration = getSunObscuration(peakMs);
  if (obscuration < MIN_PERCEPTIBLE_OBSCURATION) {
    return null;
  }

  const centralInterval =
    eclipse.total_begin && eclipse.total_end
      ? intersectIntervals(getPhaseInterval(eclipse.total_begin, eclipse.total_end), visibleInterval)
      : null;
  const centralKind = eclipse.kind === EclipseKind.Total ? 'total' : 'annular';
  return {
    type: 'solarEclipse',
    kind: centralInterval === null ? 'partial' : centralKind,
    time: formatTimestamp(peakMs),
    visiblePeriod: formatInterval(visibleInterval),
    centralPeriod: centralInterval === null ? null : formatInterval(centralInterval),
    obscuration: roundToDecimals(obscuration, 3),
    isInProgressAtRise: visibleInterval.startMs > partialInterval.startMs,
    isInProgressAtSet: visibleInterval.endMs < partialInterval.endMs,
  };
}

/** Returns the solar eclipses that can be seen from Singapore in `interval`, which must span whole dates. */
export function listSolarEclipses(interval: Interval): Eclipse[] {
  const candidates: LocalSolarEclipseInfo[] = [];
  let candidate = SearchLocalSolarEclipse(new Date(interval.startMs), OBSERVER);
  while (convertToMs(candidate.peak.time) < interval.endMs) {
    candidates.push(candidate);
    candidate = NextLocalSolarEclipse(candidate.peak.time, OBSERVER);
  }
  return candidates.map(findVisiblePart).filter((eclipse) => eclipse !== null);
}
