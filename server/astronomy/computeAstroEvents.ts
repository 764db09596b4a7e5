import type { AstroEvents, VeryLowTide } from '../../core/astronomy/astroEvents';
import { ASTRONOMY_DATE_RANGE, isDateInRange } from '../../core/astronomy/dateRange';
import { getEventDate } from '../../core/astronomy/eventTime';
import type { SkyEvent } from '../../core/astronomy/skyEvent';
import { type Tide, VERY_HIGH_TIDE_METERS, VERY_LOW_TIDE_METERS } from '../../core/astronomy/tide';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import { getDateInterval, isInInterval } from './interval';
import { listLunarEclipses } from './lunarEclipses';
import { listPrincipalPhases } from './moonPhases';
import { listSeasonalEvents } from './seasonalEvents';
import { listSolarEclipses } from './solarEclipses';
import { sortByTime } from './sortByTime';
import { findSunriseMs, findSunsetMs } from './sunTimes';
import { listTides } from './tides';

// A phone filters one response for 8 dates. The ranges exceed that by a lunar cycle, or by the longest gap
// in the tide table: 26 days between very low tides and 295 between very high tides.
const RANGES_DAYS = {
  principalPhases: 40,
  veryLowTides: 60,
  veryHighTides: 365,
  seasons: 365,
  eclipses: 730,
};

function isInDaylight(timeMs: number): boolean {
  const date = getSingaporeDate(timeMs);
  return isInInterval(timeMs, { startMs: findSunriseMs(date), endMs: findSunsetMs(date) });
}

function listVeryLowTides(date: string): VeryLowTide[] {
  const interval = getDateInterval(date, RANGES_DAYS.veryLowTides);
  const tides = listTides(interval, (heightMeters) => heightMeters <= VERY_LOW_TIDE_METERS);
  return tides.map((tide) => ({ ...tide, isDaylight: isInDaylight(Date.parse(tide.time)) }));
}

function listVeryHighTides(date: string): Tide[] {
  const interval = getDateInterval(date, RANGES_DAYS.veryHighTides);
  return listTides(interval, (heightMeters) => heightMeters >= VERY_HIGH_TIDE_METERS);
}

function listSkyEvents(date: string): SkyEvent[] {
  const eclipseInterval = getDateInterval(date, RANGES_DAYS.eclipses);
  return sortByTime([
    ...listSolarEclipses(eclipseInterval),
    ...listLunarEclipses(eclipseInterval),
    ...listSeasonalEvents(getDateInterval(date, RANGES_DAYS.seasons)),
  ]).filter(({ time }) => isDateInRange(getEventDate(time), ASTRONOMY_DATE_RANGE));
}

export function computeAstroEvents(date: string): AstroEvents {
  return {
    date,
    principalPhases: listPrincipalPhases(getDateInterval(date, RANGES_DAYS.principalPhases)),
    veryLowTides: listVeryLowTides(date),
    veryHighTides: listVeryHighTides(date),
    skyEvents: listSkyEvents(date),
  };
}
