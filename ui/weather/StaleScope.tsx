import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { createStaleTheme } from '../../theme/themes';

/** Greys out its content while `isStale`. Inside a `FeatureCard`, put it within the card. */
export function StaleScope({
  isStale = false,
  children,
}: {
  isStale: boolean | undefined;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const scopedTheme = useMemo(() => (isStale ? createStaleTheme(theme) : theme), [isStale, theme]);
  return <ThemeProvider theme={scopedTheme}>{children}</ThemeProvider>;
}
