import { AngleBetween, Body, GeoMoon, GeoVector } from 'astronomy-engine';
import { getAngularRadiusDegrees, getObscuration, MOON_RADIUS_KM, SUN_RADIUS_KM } from './discGeometry';

// The mean radius plus 88 km of atmosphere, as in astronomy-engine's contact times.
const EARTH_SHADOW_RADIUS_KM = 6459;

interface ShadowCoverage {
  /** The fraction of the moon's area inside the umbra. */
  umbralObscuration: number;
  /** The fraction of the moon's diameter inside the penumbra. */
  penumbralMagnitude: number;
}

export function getShadowCoverage(timeMs: number): ShadowCoverage {
  const time = new Date(timeMs);
  const sun = GeoVector(Body.Sun, time, true);
  const moon = GeoMoon(time);

  const sunRadiusDegrees = getAngularRadiusDegrees(SUN_RADIUS_KM, sun);
  const moonRadiusDegrees = getAngularRadiusDegrees(MOON_RADIUS_KM, moon);
  const parallaxSumDegrees =
    getAngularRadiusDegrees(EARTH_SHADOW_RADIUS_KM, moon) +
    getAngularRadiusDegrees(EARTH_SHADOW_RADIUS_KM, sun);
  const umbraRadiusDegrees = parallaxSumDegrees - sunRadiusDegrees;
  const penumbraRadiusDegrees = parallaxSumDegrees + sunRadiusDegrees;
  const separationDegrees = 180 - AngleBetween(sun, moon);

  return {
    umbralObscuration: getObscuration(moonRadiusDegrees, umbraRadiusDegrees, separationDegrees),
    penumbralMagnitude:
      (penumbraRadiusDegrees + moonRadiusDegrees - separationDegrees) / (2 * moonRadiusDegrees),
  };
}
