import { calculateMean, createSequence, interpolateLinearly } from '../../../core/arithmetic';
import type { Coordinate } from '../../../core/geography/coordinate';
import { SINGAPORE_CENTER } from '../../../core/geography/singapore';
import { MINUTE_MS } from '../../../core/time/durations';
import { getAirMassOffset, type Offset } from './airflow';
import { getConvection } from './convection';
import { sampleNoise } from './noise';

// From clusters, through cells, to ragged edges. Smaller features are weaker and change sooner.
const NOISE_OCTAVES = [
  { sizeKm: 28, lifetimeMs: 720 * MINUTE_MS, weight: 0.55 },
  { sizeKm: 13, lifetimeMs: 330 * MINUTE_MS, weight: 0.6 },
  { sizeKm: 6, lifetimeMs: 170 * MINUTE_MS, weight: 0.42 },
  { sizeKm: 2.7, lifetimeMs: 90 * MINUTE_MS, weight: 0.2 },
  { sizeKm: 1.1, lifetimeMs: 40 * MINUTE_MS, weight: 0.12 },
];

const MAX_LEVEL = 32;
const KM_PER_DEGREE = 111.2;
const ISLAND_RADIUS: Offset = { eastKm: 21, northKm: 10 };
const INLAND_RADIUS_KM = 8;
const RADAR_CENTER_SOUTH_KM = 3;

/** Returns 0 at the island's centre and 1 on the ellipse that approximates its coast. */
function getRelativeRadius({ eastKm, northKm }: Offset): number {
  return Math.sqrt((eastKm / ISLAND_RADIUS.eastKm) ** 2 + (northKm / ISLAND_RADIUS.northKm) ** 2);
}

const ISLAND_SAMPLES = createSequence(-21, 1.5, 29)
  .flatMap((eastKm) => createSequence(-9, 1.5, 13).map((northKm) => ({ eastKm, northKm })))
  .filter((offset) => getRelativeRadius(offset) <= 1);

/** Returns a unitless field that is highest where it rains. It drifts with the air mass. */
function createPotentialField(timeMs: number, convection: number): (offset: Offset) => number {
  const airMass = getAirMassOffset(timeMs);
  // Storms build inland in the afternoon. At other times showers stay near the coasts.
  const inlandBias = interpolateLinearly(-1.3, 0.6, convection);

  return (offset) => {
    const { eastKm, northKm } = offset;
    let noise = 0;
    for (const { sizeKm, lifetimeMs, weight } of NOISE_OCTAVES) {
      const x = (eastKm - airMass.eastKm) / sizeKm;
      const y = (northKm - airMass.northKm) / sizeKm;
      noise += weight * sampleNoise(x, y, timeMs / lifetimeMs);
    }
    const inlandWeight = Math.exp(-(eastKm ** 2 + northKm ** 2) / INLAND_RADIUS_KM ** 2);
    // Cells fade offshore, so that the edge of the radar image rarely cuts through one.
    const offshorePenalty =
      2.5 * Math.max(0, getRelativeRadius({ eastKm, northKm: northKm + RADAR_CENTER_SOUTH_KM }) - 0.85) ** 2;
    return noise + inlandBias * inlandWeight - offshorePenalty;
  };
}

/** Returns the radar intensity level, from 0 to MAX_LEVEL, at any coordinate at `timeMs`. */
export function createConvectiveRainField(timeMs: number): (coordinate: Coordinate) => number {
  const convection = getConvection(timeMs);
  const getPotential = createPotentialField(timeMs, convection);

  // Thresholding at a quantile fixes the share of the island under rain, whatever the noise does.
  const rainCoverage = interpolateLinearly(0.32, 0.46, convection);
  const rainPotentials = ISLAND_SAMPLES.map(getPotential)
    .sort((first, second) => second - first)
    .slice(0, Math.round(rainCoverage * ISLAND_SAMPLES.length));
  const threshold = Math.min(...rainPotentials);
  const gain = interpolateLinearly(0.43, 0.5, convection) / (calculateMean(rainPotentials) - threshold);

  return ({ lat, lon }) => {
    const potential = getPotential({
      eastKm: (lon - SINGAPORE_CENTER.lon) * KM_PER_DEGREE,
      northKm: (lat - SINGAPORE_CENTER.lat) * KM_PER_DEGREE,
    });
    const intensity = gain * Math.max(0, potential - threshold);
    // The exponent widens the light fringes, and tanh keeps the highest levels to the centre of a core.
    return Math.round(MAX_LEVEL * Math.tanh(intensity ** 1.25));
  };
}
