import { type ColorScheme, DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { STALE_OPACITY } from './metrics';

type Gradient = readonly [start: string, end: string];

export interface AppTheme {
  scheme: ColorScheme;
  colors: ThemeColors;
  gradients: { feature: Gradient; selected: Gradient };
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
  /** Opacity of multi-colour artwork, such as condition icons and charts. */
  artworkOpacity: number;
}

const SELECTED_GRADIENT: Gradient = ['#147CAB', '#0E6089'];

export const THEMES: Record<ColorScheme, AppTheme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    gradients: { feature: ['#173865', '#0B1F42'], selected: SELECTED_GRADIENT },
    shadows: { card: '0 4px 14px rgba(12, 37, 71, 0.06)', floating: '0 2px 10px rgba(12, 37, 71, 0.16)' },
    artworkOpacity: 1,
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    gradients: { feature: ['#1B3F72', '#12294D'], selected: SELECTED_GRADIENT },
    shadows: { card: '0 4px 14px rgba(0, 0, 0, 0.12)', floating: '0 2px 10px rgba(0, 0, 0, 0.4)' },
    artworkOpacity: 1,
  },
};

/** Greys out `theme` for stale data. Text takes the secondary colour, so that it keeps its contrast. */
export function createStaleTheme(theme: AppTheme): AppTheme {
  const { textSecondary } = theme.colors;
  return {
    ...theme,
    artworkOpacity: STALE_OPACITY,
    colors: {
      ...theme.colors,
      textHeading: textSecondary,
      textBody: textSecondary,
      textAccent: textSecondary,
      temperatureLow: textSecondary,
      temperatureText: textSecondary,
      temperatureHigh: textSecondary,
      sun: textSecondary,
      rain: textSecondary,
    },
  };
}
