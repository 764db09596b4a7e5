const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps `degrees` into [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the nearest of the 16 compass points, such as "NNW". */
export function formatCompassPoint(bearingDegrees: number): string {
  const index = Math.round((normalizeDegrees(bearingDegrees) / 360) * COMPASS_POINTS.length);
  // Bearings just below 360 round to the index after the last, which is north again.
  return COMPASS_POINTS[index] ?? 'N';
}
