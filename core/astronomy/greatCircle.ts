import { convertToDegrees, convertToRadians, normalizeDegrees } from '../geography/angles';

/** Degrees in any spherical system: declination and right ascension, or altitude and azimuth. */
export interface SphericalPoint {
  lat: number;
  lon: number;
}

interface GreatCircleArc {
  lengthDegrees: number;
  /** The initial direction, from the system's north pole towards increasing `lon`, in [0, 360). */
  bearingDegrees: number;
}

export function getGreatCircleArc(from: SphericalPoint, to: SphericalPoint): GreatCircleArc {
  const { sin, cos, atan2, hypot } = Math;
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lonDifference = convertToRadians(to.lon - from.lon);

  // The unit vector of `to` in the east-north-up frame at `from`.
  const east = cos(toLat) * sin(lonDifference);
  const north = sin(toLat) * cos(fromLat) - cos(toLat) * sin(fromLat) * cos(lonDifference);
  const up = sin(toLat) * sin(fromLat) + cos(toLat) * cos(fromLat) * cos(lonDifference);
  return {
    lengthDegrees: convertToDegrees(atan2(hypot(east, north), up)),
    bearingDegrees: normalizeDegrees(convertToDegrees(atan2(east, north))),
  };
}
