import { MoonPhase, SearchMoonPhase } from 'astronomy-engine';
import type { MoonPhaseName, PrincipalPhase } from '../../core/astronomy/moonPhase';
import { DAY_MS, floorToInterval } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { convertToMs } from './ephemeris';
import { getDateInterval, type Interval } from './interval';
import { sortByTime } from './sortByTime';

export const NEW_MOON_DEGREES = 0;
export const FULL_MOON_DEGREES = 180;

const QUARTERS = [
  { startDegrees: NEW_MOON_DEGREES, principalName: 'New Moon', intermediateName: 'Waxing Crescent' },
  { startDegrees: 90, principalName: 'First Quarter', intermediateName: 'Waxing Gibbous' },
  { startDegrees: FULL_MOON_DEGREES, principalName: 'Full Moon', intermediateName: 'Waning Gibbous' },
  { startDegrees: 270, principalName: 'Last Quarter', intermediateName: 'Waning Crescent' },
] as const;
type Quarter = (typeof QUARTERS)[number];

// The longest lunar cycle lasts 29.9 days.
const SEARCH_LIMITS_DAYS = { next: 31, previous: -31 };

function getQuarter(timeMs: number): Quarter {
  const phaseDegrees = MoonPhase(new Date(timeMs));
  return QUARTERS.findLast(({ startDegrees }) => phaseDegrees >= startDegrees) ?? QUARTERS[0];
}

function searchPhaseMs(phaseDegrees: number, startMs: number, limitDays: number): number {
  const time = SearchMoonPhase(phaseDegrees, new Date(startMs), limitDays);
  if (time === null) {
    throw new Error(
      `No moon phase of ${phaseDegrees}° within ${limitDays} days of ${formatTimestamp(startMs)}`,
    );
  }
  return convertToMs(time);
}

/** Returns the nearest time after or before `startMs` at which the moon's phase is `phaseDegrees`. */
export function findPhaseMs(phaseDegrees: number, direction: 'next' | 'previous', startMs: number): number {
  const estimateMs = searchPhaseMs(phaseDegrees, startMs, SEARCH_LIMITS_DAYS[direction]);
  // The estimate varies slightly with startMs. A second search from a fixed start makes all responses agree.
  return searchPhaseMs(phaseDegrees, floorToInterval(estimateMs, DAY_MS) - DAY_MS, SEARCH_LIMITS_DAYS.next);
}

export function listPrincipalPhases({ startMs, endMs }: Interval): PrincipalPhase[] {
  const phases: PrincipalPhase[] = [];
  for (const { startDegrees, principalName } of QUARTERS) {
    let timeMs = findPhaseMs(startDegrees, 'next', startMs);
    while (timeMs < endMs) {
      phases.push({ name: principalName, time: formatTimestamp(timeMs) });
      timeMs = findPhaseMs(startDegrees, 'next', timeMs + DAY_MS);
    }
  }
  return sortByTime(phases);
}

/** Returns a principal phase only when `date` contains it. */
export function getMoonPhaseName(date: string): MoonPhaseName {
  const { startMs, endMs } = getDateInterval(date);
  const endQuarter = getQuarter(endMs);
  return getQuarter(startMs) === endQuarter ? endQuarter.intermediateName : endQuarter.principalName;
}
