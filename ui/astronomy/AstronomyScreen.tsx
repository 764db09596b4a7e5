import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ReturnButton } from './ReturnButton';
import { TimeCursorProvider } from './TimeCursor';

/** A screen whose figures follow the selected date and a time cursor of its own. */
export function AstronomyScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <TimeCursorProvider>
      <Screen title={title} action={<ReturnButton />}>
        {children}
      </Screen>
    </TimeCursorProvider>
  );
}
