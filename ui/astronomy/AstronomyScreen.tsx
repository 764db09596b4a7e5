import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ReturnButton } from './ReturnButton';
import { TimeCursorProvider } from './TimeCursor';

// From iOS 26 a rightward swipe anywhere goes back, which would take drags from the charts. The edge swipe stays.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** A screen whose figures follow the selected date and a time cursor of its own. */
export function AstronomyScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <TimeCursorProvider>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen title={title} action={<ReturnButton />}>
        {children}
      </Screen>
    </TimeCursorProvider>
  );
}
