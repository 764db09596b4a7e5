import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { ForecastPeriod } from '../../../core/forecast/forecastPeriods';
import { describePeriod, formatRainTotal } from '../../../core/forecast/periodTexts';
import { formatSingaporeTime } from '../../../core/time/singaporeTime';
import { getConditionLabel } from '../../../core/weather/conditions';
import { formatInteger, formatTemperature, MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { ICON_SIZES, RADII, SPACING } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ConditionIcon } from '../../weather/ConditionIcon';
import { WindArrow } from '../../weather/WindArrow';

const CONDITION_ICON_SIZE = 38;

interface QuantityCellProps {
  value: string | undefined;
  unit: string;
  isHighlighted?: boolean;
}

const Container = styled(Row)`
  padding: ${SPACING.sm}px ${SPACING.md}px;
`;

const Cell = styled.View`
  min-width: 14%;
  padding: 0px ${SPACING.xs}px;
  align-items: center;
`;

const ArrowCell = styled.View`
  width: ${ICON_SIZES.sm}px;
`;

function QuantityCell({ value, unit, isHighlighted }: QuantityCellProps): ReactElement {
  const color = isHighlighted ? 'textAccent' : 'textSecondary';
  const weight = isHighlighted ? 'bold' : 'regular';
  return (
    <Cell>
      <Text variant="label" weight={weight} color={color} isTabular>
        {value ?? MISSING_VALUE_TEXT}
      </Text>
      {value !== undefined && (
        <Text variant="micro" weight={weight} color={color}>
          {unit}
        </Text>
      )}
    </Cell>
  );
}

export function PeriodRow({ period }: { period: ForecastPeriod }): ReactElement {
  const { startMs, endMs, weather } = period;
  return (
    <Container accessible role="group" aria-label={describePeriod(period)}>
      <Row $gap="sm" $grow>
        <ConditionIcon name={weather?.iconName ?? 'unknown'} size={CONDITION_ICON_SIZE} />
        <Column $grow>
          <Text variant="label" isTabular>
            {`${formatSingaporeTime(startMs, 'HH')}–${formatSingaporeTime(endMs, 'HH')}`}
          </Text>
          <Text variant="caption">{weather ? getConditionLabel(weather.condition) : 'No forecast'}</Text>
        </Column>
      </Row>
      <Cell>
        <Text variant="value" color="temperatureText" isTabular>
          {formatTemperature(weather?.temperatureCelsius)}
        </Text>
      </Cell>
      <QuantityCell
        value={weather && formatRainTotal(weather)}
        unit="mm"
        isHighlighted={weather && weather.rainMm > 0}
      />
      <QuantityCell value={weather && formatInteger(weather.wind.speedKmh)} unit="km/h" />
      <ArrowCell>{weather && <WindArrow {...weather.wind} />}</ArrowCell>
    </Container>
  );
}

export function PeriodRowSkeleton(): ReactElement {
  return (
    <Container $gap="sm">
      <Skeleton width={CONDITION_ICON_SIZE} height={CONDITION_ICON_SIZE} radius={RADII.pill} />
      <Column $gap="xs" $grow>
        <Skeleton width="40%" height={SPACING.lg} />
        <Skeleton width="70%" height={SPACING.md} />
      </Column>
      <Skeleton width="45%" height={SPACING.xl} />
    </Container>
  );
}
