import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/EmptyState';
import { ScreenBackground, ScreenScrollView } from '../components/Screen';

/** An `EmptyState` as a whole screen. It needs neither the store nor the router. */
export function MessageScreen(emptyStateProps: ComponentProps<typeof EmptyState>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenBackground style={{ paddingTop: insets.top }}>
      <ScreenScrollView>
        <EmptyState {...emptyStateProps} />
      </ScreenScrollView>
    </ScreenBackground>
  );
}
