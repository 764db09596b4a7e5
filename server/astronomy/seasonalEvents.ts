import { type AstroTime, Body, Seasons } from 'astronomy-engine';
import type { SeasonalEvent } from '../../core/astronomy/skyEvent';
import { getYear, listDates } from '../../core/time/calendar';
import { addDays, formatTimestamp, getSingaporeDate } from '../../core/time/singaporeTime';
import { convertToMs, getEquatorialCoordinates, OBSERVER } from './ephemeris';
import { findMinimumBy } from './findMinimumBy';
import { type Interval, isInInterval } from './interval';
import { findSolarNoonMs } from './sunTimes';

// The sun's declination equals Singapore's latitude about 3.5 days from each equinox.
const ZERO_SHADOW_SEARCH_RADIUS_DAYS = 5;

/** Returns the solar noon near `equinox` at which the sun is closest to the zenith. */
function findZeroShadowMs(equinox: AstroTime): number {
  const firstDate = addDays(getSingaporeDate(convertToMs(equinox)), -ZERO_SHADOW_SEARCH_RADIUS_DAYS);
  const noonTimesMs = listDates(firstDate, 2 * ZERO_SHADOW_SEARCH_RADIUS_DAYS + 1).map(findSolarNoonMs);
  return findMinimumBy(noonTimesMs, (timeMs) =>
    Math.abs(getEquatorialCoordinates(Body.Sun, new Date(timeMs)).dec - OBSERVER.latitude),
  );
}

function listEventsOfYear(year: number): SeasonalEvent[] {
  const seasons = Seasons(year);
  return [
    { type: 'marchEquinox', time: formatTimestamp(convertToMs(seasons.mar_equinox)) },
    { type: 'zeroShadowDay', time: formatTimestamp(findZeroShadowMs(seasons.mar_equinox)) },
    { type: 'juneSolstice', time: formatTimestamp(convertToMs(seasons.jun_solstice)) },
    { type: 'zeroShadowDay', time: formatTimestamp(findZeroShadowMs(seasons.sep_equinox)) },
    { type: 'septemberEquinox', time: formatTimestamp(convertToMs(seasons.sep_equinox)) },
    { type: 'decemberSolstice', time: formatTimestamp(convertToMs(seasons.dec_solstice)) },
  ];
}

/** Returns the equinoxes, solstices and zero-shadow days in `interval`. */
export function listSeasonalEvents(interval: Interval): SeasonalEvent[] {
  const events: SeasonalEvent[] = [];
  const lastYear = getYear(getSingaporeDate(interval.endMs));
  for (let year = getYear(getSingaporeDate(interval.startMs)); year <= lastYear; year += 1) {
    events.push(...listEventsOfYear(year));
  }
  return events.filter(({ time }) => isInInterval(Date.parse(time), interval));
}
