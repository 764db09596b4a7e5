import { area, curveMonotoneX } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { TEMPERATURE_CURVE_COLORS } from '../../../theme/forecastColors';
import { BASELINE_Y, type PeriodPoint } from './chartGeometry';
import { ChartLabel } from './ChartLabel';

const GRADIENT_ID = 'forecastTemperatureFill';

const createAreaPath = area<PeriodPoint>()
  .x(({ x }) => x)
  .y0(BASELINE_Y)
  .y1(({ temperatureY }) => temperatureY ?? BASELINE_Y)
  .defined(({ temperatureY }) => temperatureY !== undefined)
  .curve(curveMonotoneX);
const createLinePath = createAreaPath.lineY1();

/** The curve breaks at a period without weather. */
export function TemperatureCurve({ points, width }: { points: PeriodPoint[]; width: number }): ReactElement {
  const { artworkOpacity, colors, scheme } = useTheme();
  const { stroke, fill } = TEMPERATURE_CURVE_COLORS[scheme];
  return (
    <>
      <Defs>
        <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={fill} stopOpacity={0.32} />
          <Stop offset={0.75} stopColor={fill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G opacity={artworkOpacity}>
        <Path d={createAreaPath(points) ?? ''} fill={`url(#${GRADIENT_ID})`} />
        <Path
          d={createLinePath(points) ?? ''}
          fill="none"
          stroke={stroke}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </G>
      {points.map(
        ({ x, temperatureY, temperatureLabel }) =>
          temperatureLabel !== undefined && (
            <Fragment key={x}>
              <Circle
                cx={x}
                cy={temperatureY}
                r={3.5}
                fill={colors.surface}
                stroke={stroke}
                strokeWidth={2}
                strokeOpacity={artworkOpacity}
              />
              <ChartLabel
                {...temperatureLabel}
                centerX={x}

                chartWidth={width}
                color="textHeading"
              />
            </Fragment>
          ),
      )}
    </>
  );
}
