import { type Body, SiderealTime } from 'astronomy-engine';
import { HOURLY_SAMPLE_COUNT, type Track } from '../../core/astronomy/astroDay';
import { normalizeDegrees } from '../../core/geography/angles';
import { HOUR_MS } from '../../core/time/durations';
import { getStartOfDayMs } from '../../core/time/singaporeTime';
import { DEGREES_PER_HOUR, getEquatorialCoordinates, OBSERVER } from './ephemeris';
import { roundToDecimals } from './roundToDecimals';

export interface PositionSample {
  time: Date;
  rightAscensionDegrees: number;
  declinationDegrees: number;
}

/** Returns the position of `body` at each hour of `date`, from 00:00 to 24:00. */
export function samplePositions(body: Body, date: string): PositionSample[] {
  const startMs = getStartOfDayMs(date);
  return Array.from({ length: HOURLY_SAMPLE_COUNT }, (_, hour) => {
    const time = new Date(startMs + hour * HOUR_MS);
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
