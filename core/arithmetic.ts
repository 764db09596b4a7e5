export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns `count` values that begin at `start` and are `step` apart. */
export function createSequence(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}
