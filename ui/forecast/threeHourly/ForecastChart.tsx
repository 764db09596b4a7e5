import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ForecastPeriod } from '../../../core/forecast/forecastPeriods';
import { describeChart } from '../../../core/forecast/periodTexts';
import { SPACING } from '../../../theme/metrics';
import { useLayout } from '../../hooks/useLayout';
import { BASELINE_Y, CHART_HEIGHT, createPeriodPoints } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { createChartTicks } from './chartTicks';
import { RainBars } from './RainBars';
import { TemperatureCurve } from './TemperatureCurve';

function ChartCanvas({ periods, width }: { periods: ForecastPeriod[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const points = createPeriodPoints(periods, width);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {createChartTicks(periods, width).map(({ x, label, isMidnight }) => (
        <Fragment key={x}>
          {isMidnight && <Line x1={x} x2={x} y1={0} y2={BASELINE_Y + SPACING.xs} stroke={colors.divider} />}
          <ChartLabel
            text={label}
            centerX={x}
            baselineY={CHART_HEIGHT - SPACING.xs}
            chartWidth={width}
            color={isMidnight ? 'textBody' : 'textSecondary'}
            weight={isMidnight ? 'semibold' : 'regular'}
          />
        </Fragment>
      ))}
      <TemperatureCurve points={points} width={width} />
      <RainBars points={points} width={width} />
    </Svg>
  );
}

/** Plots the same figures as the rows below it: a temperature curve over rain bars. */
export function ForecastChart({ periods }: { periods: ForecastPeriod[] }): ReactElement {
  const [layout, handleLayout] = useLayout();
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(periods)}
      onLayout={handleLayout}
      style={{ height: CHART_HEIGHT }}
    >
      {layout && <ChartCanvas periods={periods} width={layout.width} />}
    </View>
  );
}
