import { roundToDecimals } from '../arithmetic';

export const MISSING_VALUE_TEXT = '–';

/** Returns "26", or a dash for a missing `value`. */
export function formatInteger(value: number | undefined, suffix = ''): string {
  return value === undefined ? MISSING_VALUE_TEXT : `${Math.round(value)}${suffix}`;
}

/** Returns "26°". */
export function formatTemperature(celsius: number | undefined): string {
  return formatInteger(celsius, '°');
}

/** Returns "1.4", without a trailing zero. */
export function formatDecimal(value: number | undefined): string {
  return value === undefined ? MISSING_VALUE_TEXT : String(roundToDecimals(value, 1));
}
