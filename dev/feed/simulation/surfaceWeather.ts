import { calculateMean, clampValue, interpolateLinearly, roundToDecimals } from '../../../core/arithmetic';
import { normalizeDegrees } from '../../../core/geography/angles';
import type { Coordinate } from '../../../core/geography/coordinate';
import { HOUR_MS } from '../../../core/time/durations';
import { getPrevailingWind } from './airflow';
import { getConvection, getDiurnalFactor, getInstability } from './convection';
import { sampleLocalNoise } from './noise';
import { convertToRainRateMmPerHour, type RainField, sampleNearbyLevels } from './rainModel';

export interface SurfaceWeather {
  temperatureCelsius: number;
  humidityPercent: number;
  windSpeedKmh: number;
  windDirectionDegrees: number;
  rainRateMmPerHour: number;
  visibilityKm: number;
  /** From 0 (clear) to 1 (overcast). */
  cloudCover: number;
}

const WARMEST_HOUR = 15;
const DOWNDRAFT_CELSIUS = 24.2;
/** The mean nearby radar level at which the air has cooled fully to DOWNDRAFT_CELSIUS. */
const FULL_DOWNDRAFT_LEVEL = 20;
/** Airports report "10 km or more" as 9.999. */
const MAX_VISIBILITY_KM = 9.999;

function getDryTemperatureCelsius(timeMs: number): number {
  const instability = getInstability(timeMs);
  const minimumCelsius = interpolateLinearly(27, 23.8, instability);
  const maximumCelsius = interpolateLinearly(34, 31, instability);
  return interpolateLinearly(minimumCelsius, maximumCelsius, getDiurnalFactor(timeMs, WARMEST_HOUR) ** 2);
}

export function simulateSurfaceWeather(
  rainField: RainField,
  coordinate: Coordinate,
  timeMs: number,
): SurfaceWeather {
  const downdraft = Math.min(
    1,
    calculateMean(sampleNearbyLevels(rainField, coordinate)) / FULL_DOWNDRAFT_LEVEL,
  );
  const rainRateMmPerHour = convertToRainRateMmPerHour(rainField(coordinate));
  const wind = getPrevailingWind(timeMs);
  // Each quantity has its own period, so that their variations are independent.
  const getVariation = (periodHours: number): number =>
    sampleLocalNoise(coordinate, timeMs, periodHours * HOUR_MS);
  const temperatureCelsius =
    interpolateLinearly(getDryTemperatureCelsius(timeMs), DOWNDRAFT_CELSIUS, downdraft) +
    0.9 * getVariation(7);
  const dryHumidityPercent = 90 - 3.8 * (temperatureCelsius - DOWNDRAFT_CELSIUS) + 3 * getVariation(5);

  return {
    temperatureCelsius: roundToDecimals(temperatureCelsius, 1),
    humidityPercent: Math.round(interpolateLinearly(dryHumidityPercent, 97, downdraft)),
    windSpeedKmh: roundToDecimals(wind.speedKmh * (0.95 + 0.3 * getVariation(2) + 0.4 * downdraft), 1),
    windDirectionDegrees: normalizeDegrees(Math.round(wind.directionDegrees + 25 * getVariation(3))),
    rainRateMmPerHour,
    visibilityKm: Math.min(MAX_VISIBILITY_KM, roundToDecimals(11 / (1 + rainRateMmPerHour / 6), 1)),
    cloudCover: clampValue(
      0.65 * getInstability(timeMs) + 0.25 * getConvection(timeMs) + 0.2 * getVariation(6) + 3 * downdraft,
      0,
      1,
    ),
  };
}
