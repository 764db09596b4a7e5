import { Body, type LunarEclipseInfo, NextLunarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import type { Eclipse } from '../../core/astronomy/skyEvent';
import { DAY_MS, MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { getShadowCoverage } from './earthShadow';
import { convertToMs, findHorizonCrossingMs } from './ephemeris';
import { clampToInterval, formatInterval, type Interval } from './interval';
import { roundToDecimals } from './roundToDecimals';
import { findVisibleInterval } from './visibleInterval';

// The eye detects no shading until the penumbra covers about this fraction of the moon's diameter.
const MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE = 0.7;

interface VisiblePhase extends Interval {
  isInProgressAtRise: boolean;
  isInProgressAtSet: boolean;
}

/** Returns null when the phase is below the horizon or does not occur (`semiDurationMinutes` is 0). */
function findVisiblePhase(peakMs: number, semiDurationMinutes: number): VisiblePhase | null {
  const startMs = peakMs - semiDurationMinutes * MINUTE_MS;
  const endMs = peakMs + semiDurationMinutes * MINUTE_MS;
  const visibleInterval = findVisibleInterval({ startMs, endMs }, (direction, interval) =>
    findHorizonCrossingMs(Body.Moon, direction, interval),
  );
  if (visibleInterval === null) {
    return null;
  }
  return {
    ...visibleInterval,
    isInProgressAtRise: visibleInterval.startMs > startMs,
    isInProgressAtSet: visibleInterval.endMs < endMs,
  };
}

function getKind(partialPhase: VisiblePhase | null, totalPhase: VisiblePhase | null): Eclipse['kind'] {
  if (totalPhase !== null) {
    return 'total';
  }
  return partialPhase === null ? 'penumbral' : 'partial';
}

/** Returns null when no perceptible part of `eclipse` is above the horizon. */
function describeVisiblePart(eclipse: LunarEclipseInfo): Eclipse | null {
  const peakMs = convertToMs(eclipse.peak);
  const totalPhase = findVisiblePhase(peakMs, eclipse.sd_total);
  const partialPhase = findVisiblePhase(peakMs, eclipse.sd_partial);
  const mainPhase = partialPhase ?? findVisiblePhase(peakMs, eclipse.sd_penum);
  if (mainPhase === null) {
    return null;
  }

  const visiblePeakMs = clampToInterval(peakMs, mainPhase);
  const { umbralObscuration, penumbralMagnitude } = getShadowCoverage(visiblePeakMs);
  if (penumbralMagnitude < MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE) {
    return null;
  }

  return {
    type: 'lunarEclipse',
    kind: getKind(partialPhase, totalPhase),
    time: formatTimestamp(visiblePeakMs),
    visiblePeriod: formatInterval(mainPhase),
    centralPeriod: totalPhase === null ? null : formatInterval(totalPhase),
    obscuration: roundToDecimals(umbralObscuration, 3),
    isInProgressAtRise: mainPhase.isInProgressAtRise,
    isInProgressAtSet: mainPhase.isInProgressAtSet,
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
    .map(describeVisiblePart)
    .filter((eclipse) => eclipse !== null)
    .filter(({ visiblePeriod }) => Date.parse(visiblePeriod.end) > interval.startMs);
}
