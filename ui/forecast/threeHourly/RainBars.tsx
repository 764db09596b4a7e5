import { Fragment, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';
import { BASELINE_Y, type PeriodPoint } from './chartGeometry';
import { ChartLabel } from './ChartLabel';

const BAR_WIDTH_RATIO = 0.66;
const BAR_RADIUS = 3;
const DRY_MARK_HEIGHT = 2;

export function RainBars({ points, width }: { points: PeriodPoint[]; width: number }): ReactElement {
  const { artworkOpacity, colors } = useTheme();
  const barWidth = (width / points.length) * BAR_WIDTH_RATIO;

  function renderBar({ x, barHeight, rainLabel }: PeriodPoint): ReactElement | null {
    if (barHeight === undefined) {
      return null;
    }
    const height = Math.max(barHeight, DRY_MARK_HEIGHT);
    const topY = BASELINE_Y - height;
    return (
      <Fragment key={x}>
        <Rect
          x={x - barWidth / 2}
          y={topY}
          width={barWidth}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={barHeight > 0 ? colors.rain : colors.divider}
          opacity={artworkOpacity}
        />
        {rainLabel !== undefined && (
          <ChartLabel
            text={rainLabel}
            centerX={x}
            baselineY={topY - SPACING.xs}
            chartWidth={width}
            color="textAccent"
          />
        )}
      </Fragment>
    );
  }

  return <>{points.map(renderBar)}</>;
}
