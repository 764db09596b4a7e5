import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clampValue } from '../../../core/arithmetic';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getSunPosition } from '../../../core/astronomy/skyPosition';
import { SKY_TINTS } from '../../../theme/astronomyColors';
import { useTimeCursor } from '../TimeCursor';

const FULL_DARKNESS_ALTITUDE_DEGREES = -18;

/** The glow fades out this far above and below the horizon. */
const GLOW_RANGE_DEGREES = 14;

/** Darkens its parent at night, and warms it while the sun is near the horizon. Render it as the first child. */
export function SkyTint({ day }: { day: AstroDay }): ReactElement | null {
  const { timeMs } = useTimeCursor();
  if (timeMs === undefined) {
    return null;
  }
  const { altitudeDegrees } = getSunPosition(day, timeMs);
  const nightOpacity = clampValue(altitudeDegrees / FULL_DARKNESS_ALTITUDE_DEGREES, 0, 1);
  const glowOpacity = clampValue(1 - Math.abs(altitudeDegrees) / GLOW_RANGE_DEGREES, 0, 1);
  return (
    <>
      <LinearGradient colors={SKY_TINTS.night} style={[StyleSheet.absoluteFill, { opacity: nightOpacity }]} />
      <LinearGradient colors={SKY_TINTS.glow} style={[StyleSheet.absoluteFill, { opacity: glowOpacity }]} />
    </>
  );
}
