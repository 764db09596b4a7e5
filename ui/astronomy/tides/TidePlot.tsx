import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { clampValue } from '../../../core/arithmetic';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { formatTideHeight, type Tide } from '../../../core/astronomy/tide';
import { TIDE_COLORS } from '../../../theme/astronomyColors';
import { RADII, SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';
import type { ChartGeometry, PlotProps } from '../chart/chartDefinition';
import { createAreaPath, createLinePath } from '../chart/chartPaths';

const LABEL_WIDTH = 48;

const RoundedClip = styled.View`
  overflow: hidden;
  border-radius: ${RADII.field}px;
`;

const Label = styled.View`
  position: absolute;
  align-items: center;
  width: ${LABEL_WIDTH}px;
`;

/** Sits above a high tide and below a low one. */
function TideLabel({ tide, geometry }: { tide: Tide; geometry: ChartGeometry }): ReactElement {
  const { width, height, getX, getY } = geometry;
  const left = clampValue(getX(Date.parse(tide.time)) - LABEL_WIDTH / 2, 0, width - LABEL_WIDTH);
  const y = getY(tide.height);
  return (
    <Label
      style={tide.type === 'high' ? { left, bottom: height - y + SPACING.sm } : { left, top: y + SPACING.sm }}
    >
      <Text variant="micro" weight="bold">
        {formatTideHeight(tide.height)}
      </Text>
      <Text variant="micro" weight="regular" color="textBody">
        {formatEventTime(tide.time)}
      </Text>
    </Label>
  );
}

/** The water level with its highs and lows, shaded before sunrise and after sunset. */
export function TidePlot({ day, geometry }: PlotProps): ReactElement {
  const tideColors = TIDE_COLORS[useTheme().scheme];
  const gradientId = useId();
  const { width, height, points, getX, getY } = geometry;
  const sunsetX = getX(Date.parse(day.sunset));
  return (
    <>
      <RoundedClip>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={tideColors.water} stopOpacity={0.6} />
              <Stop offset={1} stopColor={tideColors.water} stopOpacity={0.06} />
            </LinearGradient>
          </Defs>
          <Path d={createAreaPath(points, height)} fill={`url(#${gradientId})`} />
          <Rect width={getX(Date.parse(day.sunrise))} height={height} fill={tideColors.night} />
          <Rect x={sunsetX} width={width - sunsetX} height={height} fill={tideColors.night} />
          <Path d={createLinePath(points)} fill="none" stroke={tideColors.curve} strokeWidth={2.5} />
          {day.tides.map((tide) => (
            <Circle
              key={tide.time}
              cx={getX(Date.parse(tide.time))}
              cy={getY(tide.height)}
              r={3.5}
              fill={tideColors.curve}
            />
          ))}
        </Svg>
      </RoundedClip>
      {day.tides.map((tide) => (
        <TideLabel key={tide.time} tide={tide} geometry={geometry} />
      ))}
    </>
  );
}
