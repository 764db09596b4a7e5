import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { THEMES } from '../../theme/themes';

/** Gives its content the opposite colour scheme, so that it stands out from the surfaces under it. */
export function InverseScope({ children }: { children: ReactNode }): ReactElement {
  const { scheme } = useTheme();
  return <ThemeProvider theme={THEMES[scheme === 'light' ? 'dark' : 'light']}>{children}</ThemeProvider>;
}
