import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import type { AstroDaySummary } from '../../../core/astronomy/astroDay';
import { findTideExtremes, type Tide } from '../../../core/astronomy/tide';
import { formatDate } from '../../../core/time/singaporeTime';
import { TIDE_CYCLE_COLORS } from '../../../theme/astronomyColors';
import { RADII } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { LegendDot } from '../LegendDot';

const BAR_COUNT = 15;
const PLOT_HEIGHT = 76;
const POINTS_PER_METER = 20;
const TOP_HEIGHT_METERS = 3.5;

const Track = styled.View`
  height: ${PLOT_HEIGHT}px;
`;

const Bar = styled.View`
  width: 9px;
  border-radius: ${RADII.pill}px;
`;

function RangeBar({ tides, color }: { tides: Tide[]; color: string }): ReactElement {
  const extremes = findTideExtremes(tides);
  return (
    <Track>
      {extremes && (
        <Bar
          style={{
            marginTop: (TOP_HEIGHT_METERS - extremes.highest.height) * POINTS_PER_METER,
            height: (extremes.highest.height - extremes.lowest.height) * POINTS_PER_METER,
            backgroundColor: color,
          }}
        />
      )}
    </Track>
  );
}

/** One bar a date, from its lowest tide to its highest. Every second bar is labelled. */
export function TideRangeBars({ days }: { days: AstroDaySummary[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column aria-hidden $gap="sm">
      <Row $align="flex-start">
        {days.slice(0, BAR_COUNT).map(({ date, tides, tideCycle }, index) => (
          <Column key={date} $align="center" $gap="xs" $grow>
            <RangeBar
              tides={tides}
              color={
                tideCycle === 'spring' || tideCycle === 'neap'
                  ? TIDE_CYCLE_COLORS[tideCycle]
                  : colors.switchTrack
              }
            />
            {index % 2 === 0 && (
              <Text
                variant="micro"
                weight={index === 0 ? 'bold' : 'regular'}
                color={index === 0 ? 'textHeading' : 'textSecondary'}
              >
                {formatDate(date, 'D')}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      <Row $gap="xs">
        <Column $grow>
          <Text variant="caption">Daily range</Text>
        </Column>
        <LegendDot $color={TIDE_CYCLE_COLORS.spring} />
        <Text variant="caption">Spring </Text>
        <LegendDot $color={TIDE_CYCLE_COLORS.neap} />
        <Text variant="caption">Neap</Text>
      </Row>
    </Column>
  );
}
