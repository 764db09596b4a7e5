import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { PlatformServices } from '../platform/services';
import { AppProviders } from './AppProviders';

// The path is relative to this file, so the production and dev entry points get the same routes.
const routeContext = require.context('../app', true, /\.tsx$/);

// AppProviders hides the splash screen once it has something to show.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: PlatformServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
