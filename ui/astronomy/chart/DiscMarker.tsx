import { memo, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { SKY_COLORS } from '../../../theme/astronomyColors';

interface DiscMarkerProps {
  color: string;
  isAboveHorizon: boolean;
}

/** The sun or the moon on its path: glowing above the horizon, and an outline below it. */
export const DiscMarker = memo(function DiscMarker({ color, isAboveHorizon }: DiscMarkerProps): ReactElement {
  return (
    <Svg width={40} height={40} viewBox="-20 -20 40 40">
      {isAboveHorizon ? (
        <>
          <Circle r={18} fill={color} fillOpacity={0.12} />
          <Circle r={13} fill={color} fillOpacity={0.22} />
          <Circle r={8} fill={color} />
        </>
      ) : (
        <Circle r={6} fill={SKY_COLORS.night} stroke={color} strokeWidth={2} />
      )}
    </Svg>
  );
});
