import { type Body, SiderealTime } from 'astronomy-engine';
import { HOURLY_SAMPLE_COUNT, type Track } from '../../core/astronomy/astroDay';
import { normalizeDegrees } from '../../core/geography/angles';
import { HOUR_MS } from '../../core/time/durations';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { DEGREES_PER_HOUR, getEquatorialCoordinates, OBSERVER } from './ephemeris';
import { roundToDecimals } from './roundToDecimals';

/** Returns `getValue` at each hour of `date`, from 00:00 to 24:00, rounded to `decimalCount` decimals. */
export function sampleHourlyValues(
  date: string,
  decimalCount: number,
  getValue: (time: Date) => number,
): number[] {
  const startMs = getStartOfDayMs(date);
  return Array.from({ length: HOURLY_SAMPLE_COUNT }, (_, hour) =>
    roundToDecimals(getValue(new Date(startMs + hour * HOUR_MS)), decimalCount),
  );
}

function getHourAngleDegrees(body: Body, time: Date): number {
  const greenwichHourAngleHours = SiderealTime(time) - getEquatorialCoordinates(body, time).ra;
  return normalizeDegrees(greenwichHourAngleHours * DEGREES_PER_HOUR + OBSERVER.longitude);
}

export function computeTrack(body: Body, date: string): Track {
  return {
    hourAngleDegrees: sampleHourlyValues(date, 2, (time) => getHourAngleDegrees(body, time)),
    declinationDegrees: sampleHourlyValues(date, 2, (time) => getEquatorialCoordinates(body, time).dec),
  };
}
