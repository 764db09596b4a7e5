import { MoonPhase } from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import type { AstroDaySummary } from '../../core/astronomy/astroDay';
import { isDateInRange, TIDE_DATE_RANGE } from '../../core/astronomy/dateRange';
import { HOUR_MS } from '../../core/time/durations';
import { formatTimestamp, getStartOfDayMs } from '../../core/time/singaporeTime';
import { getDateInterval } from './interval';
import { getMoonIllumination } from './moonDetails';
import { getMoonPhaseName } from './moonPhases';
import { findSunriseMs, findSunsetMs } from './sunTimes';
import { getTideCycle } from './tideCycle';
import { listTides } from './tides';

export function computeDaySummary(date: string): AstroDaySummary {
  const noon = new Date(getStartOfDayMs(date) + 12 * HOUR_MS);
  const moonPhaseDegrees = MoonPhase(noon);
  return {
    date,
    sunrise: formatTimestamp(findSunriseMs(date)),
    sunset: formatTimestamp(findSunsetMs(date)),
    moonPhase: roundToDecimals(moonPhaseDegrees / 360, 5),
    moonIllumination: getMoonIllumination(noon),
    moonPhaseName: getMoonPhaseName(date),
    tides: listTides(getDateInterval(date)),
    tideCycle: isDateInRange(date, TIDE_DATE_RANGE) ? getTideCycle(moonPhaseDegrees) : null,
  };
}
