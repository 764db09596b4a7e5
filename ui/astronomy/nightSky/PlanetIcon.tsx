import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { PlanetName } from '../../../core/astronomy/planet';
import { PLANET_COLORS, SKY_COLORS } from '../../../theme/astronomyColors';

const ICON_SIZE = 38;

/** Each globe's radius, and its surface markings as round-ended strokes. */
const DRAWINGS: Record<PlanetName, { radius: number; markingsPath: string }> = {
  Mercury: { radius: 7.5, markingsPath: 'M-3 -2 h0.1 M2 -3.5 h0.1 M1 2.5 h0.6' },
  Venus: { radius: 10, markingsPath: 'M-6 -3 q5 -3 10 0 M-4 4 q5 2 10 -1' },
  Mars: { radius: 9, markingsPath: 'M-5 0 q2 -3 4 0 t5 1 M-1 5 h2' },
  Jupiter: { radius: 13, markingsPath: 'M-11 -4.5 h22 M-11.7 2 h23.4 M2 7 h3 M-7 -9.4 h14' },
  Saturn: { radius: 9, markingsPath: 'M-7 -3.5 h14' },
};

export function PlanetIcon({ name }: { name: PlanetName }): ReactElement {
  const gradientId = useId();
  const { light, dark } = PLANET_COLORS[name];
  const { radius, markingsPath } = DRAWINGS[name];
  const hasRings = name === 'Saturn';
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="-20 -20 40 40">
        <Defs>
          <RadialGradient id={gradientId} cx="35%" cy="30%" fx="35%" fy="30%" r="80%">
            <Stop offset={0.2} stopColor={light} />
            <Stop offset={1} stopColor={dark} />
          </RadialGradient>
        </Defs>
        <Circle r={20} fill={SKY_COLORS.tile} />
        <G transform="rotate(-18)" fill="none" strokeWidth={2.2}>
          {hasRings && <Ellipse rx={15.5} ry={4.5} stroke={dark} />}
          <Circle r={radius} fill={`url(#${gradientId})`} />
          <Path d={markingsPath} stroke={dark} strokeOpacity={0.55} strokeLinecap="round" />
          {hasRings && <Path d="M-15.5 0 A15.5 4.5 0 0 0 15.5 0" stroke={light} />}
        </G>
      </Svg>
    </View>
  );
}
