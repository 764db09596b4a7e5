import type { ColorScheme } from './colors';

/** From the week's lowest temperature to its highest. */
export const TEMPERATURE_GRADIENT = ['#4FB4E8', '#F7C948', '#F2803A'] as const;

export const TEMPERATURE_CURVE_COLORS: Record<ColorScheme, { stroke: string; fill: string }> = {
  light: { stroke: '#D6801A', fill: '#F9B921' },
  dark: { stroke: '#E8A94E', fill: '#B98A7A' },
};
