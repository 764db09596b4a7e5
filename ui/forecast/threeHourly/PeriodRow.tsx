import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { ForecastPeriod } from '../../../core/forecast/forecastPeriods';
import { describePeriod } from '../../../core/forecast/periodTexts';
import { formatSingaporeTime } from '../../../core/time/singaporeTime';
import { formatInteger, formatTemperature } from '../../../core/weather/formatValues';
import { RADII, SPACING } from '../../../theme/metrics';
import { Row } from '../../components/Flex';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ConditionIcon } from '../../weather/ConditionIcon';
import { WindArrow } from '../../weather/WindArrow';
import { RainTotal } from '../RainTotal';

const CONDITION_ICON_SIZE = 32;

const Container = styled(Row)`
  min-height: ${CONDITION_ICON_SIZE + 2 * SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;

/** `$flex` is proportional to the column's widest value, so that all columns fit at large text sizes. */
const Cell = styled(Row)<{ $flex: number }>`
  flex: ${({ $flex }) => $flex};
`;

export function PeriodRow({ period }: { period: ForecastPeriod }): ReactElement {
  const { startMs, endMs, weather } = period;
  return (
    <Container accessible role="group" aria-label={describePeriod(period)}>
      <Cell $flex={16}>
        <Text variant="label" isTabular>
          {`${formatSingaporeTime(startMs, 'HH')}–${formatSingaporeTime(endMs, 'HH')}`}
        </Text>
      </Cell>
      <Cell $flex={8}>{weather && <ConditionIcon name={weather.iconName} size={CONDITION_ICON_SIZE} />}</Cell>
      <Cell $flex={11} $justify="flex-end">
        <Text variant="value" color="temperatureText" isTabular>
          {formatTemperature(weather?.temperatureCelsius)}
        </Text>
      </Cell>
      <Cell $flex={18} $justify="flex-end">
        <RainTotal weather={weather} />
      </Cell>
      <Cell $flex={6} $justify="flex-end">
        {weather && <WindArrow {...weather.wind} />}
      </Cell>
      <Cell $flex={16} $justify="flex-end">
        <Text variant="label" weight="regular" color="textBody" align="right" isTabular>
          {formatInteger(weather?.wind.speedKmh)}
          {weather && (
            <Text variant="micro" weight="regular" color="textSecondary">
              {' km/h'}
            </Text>
          )}
        </Text>
      </Cell>
    </Container>
  );
}

export function PeriodRowSkeleton(): ReactElement {
  return (
    <Container $justify="space-between">
      <Skeleton width="16%" height={SPACING.lg} />
      <Skeleton width={CONDITION_ICON_SIZE} height={CONDITION_ICON_SIZE} radius={RADII.pill} />
      <Skeleton width="63%" height={SPACING.lg} />
    </Container>
  );
}
