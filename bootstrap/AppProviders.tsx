import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import type { PlatformServices } from '../platform/services';
import { ServicesContext } from '../platform/ServicesContext';
import { THEMES } from '../theme/themes';
import { UnreadableDataScreen } from '../ui/shell/UnreadableDataScreen';
import { useAppFonts } from './useAppFonts';
import { useStoreLoader } from './useStoreLoader';

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

/** Loads the fonts and the store behind the splash screen, then provides them to `children`. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const areFontsReady = useAppFonts();
  const { store, hasFailed, isRetrying, retryLoad } = useStoreLoader(services);
  const isReady = areFontsReady && (store !== undefined || hasFailed);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            {store === undefined ? (
              <UnreadableDataScreen
                isRetrying={isRetrying}
                onRetry={() => retryLoad({})}
                onReset={() => retryLoad({ shouldResetUserData: true })}
              />
            ) : (
              <StoreProvider store={store}>{children}</StoreProvider>
            )}
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
