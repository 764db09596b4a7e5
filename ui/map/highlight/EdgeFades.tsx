import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';

/** The leading fade is only as wide as the gap before the text, so it leaves resting text clear. */
export const LEADING_FADE_WIDTH = SPACING.sm;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

const Fade = styled(LinearGradient)`
  position: absolute;
  top: 0px;
  bottom: 0px;
`;

/** Fades its parent's content into the bar at both ends. Glass has no one colour to fade into. */
export function EdgeFades(): ReactElement | null {
  const { floatingSurface } = useTheme().colors;
  if (isLiquidGlassAvailable()) {
    return null;
  }
  const colors = [floatingSurface, `${floatingSurface}00`] as const;
  return (
    <>
      <Fade colors={colors} start={LEFT} end={RIGHT} style={{ left: 0, width: LEADING_FADE_WIDTH }} />
      <Fade colors={colors} start={RIGHT} end={LEFT} style={{ right: 0, width: SPACING.lg }} />
    </>
  );
}
