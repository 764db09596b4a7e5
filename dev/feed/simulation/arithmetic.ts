/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns `count` values that begin at `start` and are `step` apart. */
export function createSequence(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}
