import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { createShadowPath, MOON_RADIUS, MOON_VIEW_BOX } from './moonShadow';

const OUTLINE_WIDTH = 3;

interface MoonPhaseIconProps {
  /** The fraction of the lunar cycle. While it is undefined, a blank disc is drawn. */
  phase: number | undefined;
  size: number;
}

/** The calendar symbol of a phase: lit on the right while waxing, and on the left while waning. */
export const MoonPhaseIcon = memo(function MoonPhaseIcon({ phase, size }: MoonPhaseIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MOON_VIEW_BOX}>
        <Circle r={MOON_RADIUS} fill={phase === undefined ? colors.divider : SKY_COLORS.moonIconDark} />
        {phase !== undefined && (
          <>
            <Circle r={MOON_RADIUS - OUTLINE_WIDTH} fill={SKY_COLORS.moonIconLit} />
            <Path
              d={createShadowPath((1 - Math.cos(2 * Math.PI * phase)) / 2)}
              fill={SKY_COLORS.moonIconDark}
              transform={`rotate(${phase < 0.5 ? 90 : -90})`}
            />
          </>
        )}
      </Svg>
    </View>
  );
});
