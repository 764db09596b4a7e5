import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ScreenBackground } from '../components/Screen';
import { ToastHost } from './ToastHost';
import { useNotificationNavigation } from './useNotificationNavigation';

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  useNotificationNavigation();
  return (
    <ScreenBackground>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      <ToastHost />
    </ScreenBackground>
  );
}
