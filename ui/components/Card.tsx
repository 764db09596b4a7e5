import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled, ThemeProvider, useTheme } from 'styled-components/native';
import { RADII } from '../../theme/metrics';
import { THEMES } from '../../theme/themes';
import { GradientFill } from './GradientFill';

const Surface = styled.View`
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A card has no padding of its own, so that dividers and charts can reach its edges. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { shadows } = useTheme();
  return <Surface style={[{ boxShadow: shadows.card }, style]} {...viewProps} />;
}

/** A navy card. Its content takes the dark theme in both colour schemes. */
export function FeatureCard({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps}>
      <GradientFill gradient="feature" radius={0} />
      <ThemeProvider theme={THEMES.dark}>{children}</ThemeProvider>
    </Card>
  );
}
