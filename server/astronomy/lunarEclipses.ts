import { Body, type LunarEclipseInfo, NextLunarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import type { Eclipse } from '../../core/astronomy/skyEvent';
import { DAY_MS, MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { getShadowCoverage } from './earthShadow';
import { convertToMs, findHorizonCrossingMs } from './ephemeris';
import { clampToInterval, formatInterval, intersectIntervals, type Interval } from './interval';
import { findVisibleInterval } from './visibleInterval';

// The eye detects no shading until the penumbra covers about this fraction of the moon's diameter.
const MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE = 0.7;

/** The interval is empty for a phase that does not occur, whose `semiDurationMinutes` is 0. */
function getPhaseInterval(peakMs: number, semiDurationMinutes: number): Interval {
  const semiDurationMs = semiDurationMinutes * MINUTE_MS;
  return { startMs: peakMs - semiDurationMs, endMs: peakMs + semiDurationMs };
}

function getKind(partialInterval: Interval | null, totalInterval: Interval | null): Eclipse['kind'] {
  if (totalInterval !== null) {
    return 'total';
  }
  return partialInterval === null ? 'penumbral' : 'partial';
}

/** Returns null when no perceptible part of `eclipse` is above the horizon. */
function findVisiblePart(eclipse: LunarEclipseInfo): Eclipse | null {
  const peakMs = convertToMs(eclipse.peak);
  const penumbralInterval = getPhaseInterval(peakMs, eclipse.sd_penum);
  const visibleInterval = findVisibleInterval(penumbralInterval, (direction, interval) =>
    findHorizonCrossingMs(Body.Moon, direction, interval),
  );
  if (visibleInterval === null) {
    return null;
  }

  const visiblePeakMs = clampToInterval(peakMs, visibleInterval);
  const { umbralObscuration, penumbralMagnitude } = getShadowCoverage(visiblePeakMs);
  if (penumbralMagnitude < MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE) {
    return null;
  }

  const umbralInterval = getPhaseInterval(peakMs, eclipse.sd_partial);
  const totalInterval = intersectIntervals(getPhaseInterval(peakMs, eclipse.sd_total), visibleInterval);
  const partialInterval = intersectIntervals(umbralInterval, visibleInterval);
  const mainPhaseInterval = partialInterval === null ? penumbralInterval : umbralInterval;
  return {
    type: 'lunarEclipse',
    kind: getKind(partialInterval, totalInterval),
    time: formatTimestamp(visiblePeakMs),
    visiblePeriod: formatInterval(partialInterval ?? visibleInterval),
    centralPeriod: totalInterval === null ? null : formatInterval(totalInterval),
    obscuration: roundToDecimals(umbralObscuration, 3),
    isInProgressAtRise: visibleInterval.startMs > mainPhaseInterval.startMs,
    isInProgressAtSet: visibleInterval.endMs < mainPhaseInterval.endMs,
  };
}

/** Returns the lunar eclipses that can be seen from Singapore in `interval`. */
export function listLunarEclipses(interval: Interval): Eclipse[] {
  const candidates: LunarEclipseInfo[] = [];
  // An eclipse that peaks before the interval can still be in progress at its start.
  let candidate = SearchLunarEclipse(new Date(interval.startMs - DAY_MS));
  while (convertToMs(candidate.peak) < interval.endMs) {
    candidates.push(candidate);
    candidate = NextLunarEclipse(candidate.peak);
  }
  return candidates
    .map(findVisiblePart)
    .filter((eclipse) => eclipse !== null)
    .filter(({ visiblePeriod }) => Date.parse(visiblePeriod.end) > interval.startMs);
}
