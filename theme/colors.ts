export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  accent: '#147CAB',
  onAccent: '#FFFFFF',
  warningSurface: '#F4C87B',
  warningText: '#3E2A02',
  destructive: '#C43F3B',
  sun: '#F9B921',
  rain: '#2BAEE4',
  scrim: 'rgba(4, 12, 28, 0.5)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4EEE3',
  surface: '#FFFFFF',
  floatingSurface: '#FDFBF7',
  glassTint: 'rgba(253, 251, 247, 0.7)',
  accentSurface: '#E2F3FB',
  destructiveSurface: '#FCEDEC',
  textHeading: '#0C2547',
  textBody: '#1F3354',
  textSecondary: '#4F6885',
  textAccent: '#0E6B93',
  textDestructive: '#B93A36',
  divider: 'rgba(12, 37, 71, 0.09)',
  outline: '#7C8FA8',
  switchTrack: '#C5CDDA',
  temperatureLow: '#1F67AC',
  temperatureText: '#9C5A08',
  temperatureHigh: '#B93A36',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0A1936',
  surface: '#12294D',
  floatingSurface: '#1B3258',
  glassTint: 'rgba(27, 50, 88, 0.7)',
  accentSurface: '#1B4569',
  destructiveSurface: '#43293F',
  textHeading: '#FFFFFF',
  textBody: '#D5DFEC',
  textSecondary: '#A9B8CE',
  textAccent: '#8FDCF5',
  textDestructive: '#F0918D',
  divider: 'rgba(255, 255, 255, 0.12)',
  outline: '#6F86A8',
  switchTrack: '#41567A',
  temperatureLow: '#6FAEE8',
  temperatureText: '#E8A94E',
  temperatureHigh: '#F0918D',
};
