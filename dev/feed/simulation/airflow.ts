import { DAY_MS, HOUR_MS } from '../../../core/time/durations';
import { convertToWind, type Wind } from '../../../core/weather/wind';

export interface Offset {
  eastKm: number;
  northKm: number;
}

// Each component is northerly at the Unix epoch and veers a full turn in periodMs. The annual one gives
// the two monsoons: north-easterly in February and south-westerly in August.
const WIND_COMPONENTS = [
  { speedKmh: 13, periodMs: 365.25 * DAY_MS },
  { speedKmh: 3.5, periodMs: 3.3 * DAY_MS },
  { speedKmh: 3, periodMs: DAY_MS },
];

/** Returns the position of the air mass that carries the rain: the integral of the wind over time. */
export function getAirMassOffset(timeMs: number): Offset {
  const offset = { eastKm: 0, northKm: 0 };
  for (const { speedKmh, periodMs } of WIND_COMPONENTS) {
    const radiusKm = (speedKmh * periodMs) / HOUR_MS / (2 * Math.PI);
    const angleRadians = (2 * Math.PI * timeMs) / periodMs;
    offset.eastKm += radiusKm * Math.cos(angleRadians);
    offset.northKm -= radiusKm * Math.sin(angleRadians);
  }
  return offset;
}

/** Returns the velocity of the air mass over the hour around `timeMs`. */
export function getPrevailingWind(timeMs: number): Wind {
  const start = getAirMassOffset(timeMs - HOUR_MS / 2);
  const end = getAirMassOffset(timeMs + HOUR_MS / 2);
  return convertToWind({ eastKmh: start.eastKm - end.eastKm, northKmh: start.northKm - end.northKm });
}
