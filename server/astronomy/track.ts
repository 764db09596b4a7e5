import { type Body, SiderealTime } from 'astronomy-engine';
import { roundToDecimals } from '../../core/arithmetic';
import type { Track } from '../../core/astronomy/astroDay';
import { SAMPLE_INTERVAL_MS } from '../../core/astronomy/interpolation';
import { normalizeDegrees } from '../../core/geography/angles';
import { listTimesOfDate } from '../../core/time/calendar';
import { DEGREES_PER_HOUR, getEquatorialCoordinates, OBSERVER } from './ephemeris';

export interface PositionSample {
  time: Date;
  rightAscensionDegrees: number;
  declinationDegrees: number;
}

/** Returns the position of `body` every SAMPLE_INTERVAL_MS on `date`, from 00:00 to 24:00. */
export function samplePositions(body: Body, date: string): PositionSample[] {
  return listTimesOfDate(date, SAMPLE_INTERVAL_MS).map((timeMs) => {
    const time = new Date(timeMs);
    const { ra, dec } = getEquatorialCoordinates(body, time);
    return { time, rightAscensionDegrees: ra * DEGREES_PER_HOUR, declinationDegrees: dec };
  });
}

function getHourAngleDegrees({ time, rightAscensionDegrees }: PositionSample): number {
  const localSiderealTimeDegrees = SiderealTime(time) * DEGREES_PER_HOUR + OBSERVER.longitude;
  return normalizeDegrees(localSiderealTimeDegrees - rightAscensionDegrees);
}

export function createTrack(samples: readonly PositionSample[]): Track {
  return {
    hourAngleDegrees: samples.map((sample) => roundToDecimals(getHourAngleDegrees(sample), 2)),
    declinationDegrees: samples.map((sample) => roundToDecimals(sample.declinationDegrees, 2)),
  };
}
