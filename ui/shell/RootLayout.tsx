import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { type ColorScheme, DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { ScreenBackground } from '../components/Screen';
import { ToastHost } from './ToastHost';
import { useNotificationNavigation } from './useNotificationNavigation';

// The native stack paints `background` behind each screen, and between screens during a transition.
const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.background } },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a rightward swipe anywhere goes back, which competes with dragging a map, a chart or a
  // bookmark card. The edge swipe stays.
  fullScreenGestureEnabled: false,
};

export function RootLayout(): ReactElement {
  const { scheme } = useTheme();
  useNotificationNavigation();
  return (
    <ScreenBackground>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </ThemeProvider>
      <ToastHost />
    </ScreenBackground>
  );
}
