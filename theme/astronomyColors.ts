import type { ColorScheme } from './colors';

/** For artwork on navy, which is the same in both colour schemes. */
export const SKY_COLORS = {
  night: '#0E2447',
  tile: '#081730',
  day: '#2F7FC1',
  star: '#FFFFFF',
  sunDisc: '#FFD666',
  sunrise: '#F9B921',
  sunset: '#F2803A',
  moonlight: '#E9EDF5',
  moonGlow: 'rgba(226, 234, 250, 0.34)',
  moonShadow: '#0E2348',
  moonIconLit: '#F6DF9B',
  moonIconDark: '#34496F',
  umbra: '#8E3420',
  earth: '#4FA9E8',
};

export const LIGHT_PHASE_COLORS = {
  daylight: '#9BD8F5',
  goldenHour: '#F9B233',
  civil: '#E58B7B',
  blueHour: '#4C8FE6',
  nautical: '#6272D0',
  astronomical: '#54579E',
  night: '#34496F',
};

export const PLANET_COLORS = {
  Mercury: { light: '#D9D3CB', dark: '#7D766F' },
  Venus: { light: '#FFF3D1', dark: '#D3AE62' },
  Mars: { light: '#F5A07A', dark: '#B0432A' },
  Jupiter: { light: '#F3D5B2', dark: '#B57A4E' },
  Saturn: { light: '#F0DC9E', dark: '#B08F4A' },
};

export const TIDE_COLORS: Record<ColorScheme, { curve: string; water: string; night: string }> = {
  light: { curve: '#1A8FC2', water: '#4FC3F0', night: 'rgba(12, 37, 71, 0.06)' },
  dark: { curve: '#4FC3F0', water: '#2193DB', night: 'rgba(2, 9, 24, 0.36)' },
};

export const TIDE_CYCLE_COLORS = { spring: '#2193DB', neap: '#E8A94E' };

/** The sky from sunset to sunrise. Twilight takes about a tenth of a Singapore night at each end. */
export const NIGHT_GRADIENT = {
  colors: ['#6A4A72', '#2A3C7A', '#12234D', SKY_COLORS.tile, '#12234D', '#2A3C7A', '#6A4A72'],
  locations: [0, 0.06, 0.15, 0.5, 0.85, 0.94, 1],
} as const;

/** Gradients from the top of the Sun card. Secondary text keeps a contrast of 4.5 on each colour. */
export const SKY_TINTS = {
  night: ['#0F2246', '#16264F'],
  glow: ['#1F3772', '#3D3873', '#5E3660', '#6B3838'],
} as const;
