import { createNoise3D } from 'simplex-noise';
import type { Coordinate } from '../../../core/geography/coordinate';

const SEED = 20_270_118;

/** Returns the Park-Miller generator, with values in (0, 1). */
function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Smooth noise from -1 to 1, identical in every process. Its features are about one unit wide. */
export const sampleNoise = createNoise3D(createSeededRandom(SEED));

/** Returns noise from -1 to 1 that differs between stations and changes over `periodMs`. */
export function sampleLocalNoise({ lat, lon }: Coordinate, timeMs: number, periodMs: number): number {
  const featuresPerDegree = 15;
  return sampleNoise(lat * featuresPerDegree, lon * featuresPerDegree, timeMs / periodMs);
}
