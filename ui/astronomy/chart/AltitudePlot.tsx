import { type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { LIGHT_PHASE_COLORS } from '../../../theme/astronomyColors';
import type { PlotProps } from './chartDefinition';
import { createAreaPath, createLinePath } from './chartPaths';

const HORIZON_THICKNESS = 4;

function listLightStops(day: AstroDay): [timestamp: string, color: string][] {
  const { night, blueHour, goldenHour, daylight } = LIGHT_PHASE_COLORS;
  return [
    [day.astronomicalDawn, night],
    [day.civilDawn, blueHour],
    [day.sunrise, goldenHour],
    [day.goldenHour.morning.end, goldenHour],
    [day.goldenHour.morning.end, daylight],
    [day.goldenHour.evening.start, daylight],
    [day.goldenHour.evening.start, goldenHour],
    [day.sunset, goldenHour],
    [day.civilDusk, blueHour],
    [day.astronomicalDusk, night],
  ];
}

/** A path across the sky: solid above the horizon and dotted below. The horizon is coloured by the light. */
export function AltitudePlot({ day, geometry, color }: PlotProps & { color: string }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { width, height, points, getX, getY } = geometry;
  const horizonY = getY(0);
  const curvePath = createLinePath(points);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={`${id}sky`}>
          <Rect width={width} height={horizonY} />
        </ClipPath>
        <LinearGradient id={`${id}fill`} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={horizonY}>
          <Stop offset={0} stopColor={color} stopOpacity={0.42} />
          <Stop offset={1} stopColor={color} stopOpacity={0.04} />
        </LinearGradient>
        <LinearGradient id={`${id}light`}>
          {listLightStops(day).map(([timestamp, stopColor], index) => (
            <Stop key={index} offset={getX(Date.parse(timestamp)) / width} stopColor={stopColor} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={curvePath}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <G clipPath={`url(#${id}sky)`}>
        <Path d={createAreaPath(points, horizonY)} fill={`url(#${id}fill)`} />
        <Path d={curvePath} fill="none" stroke={color} strokeWidth={2.5} />
      </G>
      <Rect
        y={horizonY - HORIZON_THICKNESS / 2}
        width={width}
        height={HORIZON_THICKNESS}
        rx={HORIZON_THICKNESS / 2}
        fill={`url(#${id}light)`}
      />
    </Svg>
  );
}
