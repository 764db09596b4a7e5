import type { AstroYear } from '../../core/astronomy/astroYear';
import { getYear, listDates } from '../../core/time/calendar';
import { formatTimestamp, getStartOfDayMs } from '../../core/time/singaporeTime';
import { findMinimumBy } from './findMinimumBy';
import { findSunriseMs, findSunsetMs } from './sunTimes';

// Sunrise and sunset times have turning points months apart, so a coarse scan cannot skip one.
const COARSE_STEP_DAYS = 10;

/** Scans `dates` in steps of COARSE_STEP_DAYS, then every date around the best step. */
function findMinimumDate(dates: readonly string[], getValue: (date: string) => number): string {
  const coarseDates = dates.filter((_, index) => index % COARSE_STEP_DAYS === 0);
  const coarseIndex = dates.indexOf(findMinimumBy(coarseDates, getValue));
  const nearbyDates = dates.filter((_, index) => Math.abs(index - coarseIndex) < COARSE_STEP_DAYS);
  return findMinimumBy(nearbyDates, getValue);
}

function findExtremeTimes(
  dates: readonly string[],
  findEventMs: (date: string) => number,
): { earliest: string; latest: string } {
  const getTimeOfDayMs = (date: string): number => findEventMs(date) - getStartOfDayMs(date);
  return {
    earliest: formatTimestamp(findEventMs(findMinimumDate(dates, getTimeOfDayMs))),
    latest: formatTimestamp(findEventMs(findMinimumDate(dates, (date) => -getTimeOfDayMs(date)))),
  };
}

export function computeAstroYear(year: number): AstroYear {
  const dates = listDates(`${year}-01-01`, 366).filter((date) => getYear(date) === year);
  const sunrise = findExtremeTimes(dates, findSunriseMs);
  const sunset = findExtremeTimes(dates, findSunsetMs);
  return {
    year,
    earliestSunrise: sunrise.earliest,
    latestSunrise: sunrise.latest,
    earliestSunset: sunset.earliest,
    latestSunset: sunset.latest,
  };
}
