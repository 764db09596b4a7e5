import type { ReactElement } from 'react';
import { getLocationLabel, type NamedLocation } from '../../core/location/currentLocation';
import { formatTimeOfDay } from '../../core/time/singaporeTime';
import type { CurrentConditions } from '../../core/weather/currentConditions';
import { formatTemperature, MISSING_VALUE_TEXT } from '../../core/weather/formatValues';
import type { WeatherSourceKey } from '../../core/weather/weatherCache';
import { RADII, SPACING } from '../../theme/metrics';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Flex';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { ConditionIcon } from '../weather/ConditionIcon';
import { DATA_UNAVAILABLE_MESSAGE } from '../weather/SourceNotices';
import { StaleScope } from '../weather/StaleScope';
import { useSourceStatus } from '../weather/useSourceStatus';
import { CardWarning } from './CardWarning';
import { ReadingStats } from './ReadingStats';
import { useTodayForecast } from './useTodayForecast';

const ICON_SIZE = 88;

export const CONDITIONS_SOURCE_KEYS: WeatherSourceKey[] = [
  'temperature',
  'humidity',
  'wind',
  'rainfall',
  'nowcast',
  'dailyForecast',
];

interface ConditionsCardProps {
  location: NamedLocation;
  conditions: CurrentConditions;
}

function TemperatureRange(): ReactElement {
  const forecast = useTodayForecast();
  return (
    <StaleScope isStale={forecast?.isStale}>
      <Column $grow>
        <Text variant="label" color="temperatureHigh">
          H {formatTemperature(forecast?.tMax)}
        </Text>
        <Text variant="label" color="temperatureLow">
          L {formatTemperature(forecast?.tMin)}
        </Text>
      </Column>
    </StaleScope>
  );
}

export function ConditionsCard({ location, conditions }: ConditionsCardProps): ReactElement {
  const { temperature, nowcast } = conditions;
  const { isUnavailable } = useSourceStatus(...CONDITIONS_SOURCE_KEYS);
  const { isLoading } = useSourceStatus('temperature');
  if (isLoading && temperature === undefined) {
    return <Skeleton height={207} radius={RADII.card} />;
  }
  return (
    <Card>
      <Column accessible $padding="lg" $gap="sm">
        <Column>
          <Row $gap="sm" $align="baseline">
            <Text variant="value">{getLocationLabel(location, nowcast?.area)}</Text>
            {temperature && (
              <Text variant="caption" style={{ flexShrink: 0 }}>
                {formatTimeOfDay(temperature.timeMs)}
              </Text>
            )}
          </Row>
          <Row $gap="md">
            <StaleScope isStale={temperature?.isStale}>
              <Text variant="display">{formatTemperature(temperature?.value)}</Text>
            </StaleScope>
            <TemperatureRange />
            {nowcast && (
              <StaleScope isStale={nowcast.isStale}>
                <Column style={{ marginVertical: -SPACING.md }}>
                  <ConditionIcon name={nowcast.iconName} size={ICON_SIZE} />
                </Column>
              </StaleScope>
            )}
          </Row>
          <StaleScope isStale={nowcast?.isStale}>
            <Text color="textSecondary">
              Next 2 h{' '}
              <Text weight="semibold" color="textHeading">
                {nowcast?.text ?? MISSING_VALUE_TEXT}
              </Text>
            </Text>
          </StaleScope>
        </Column>
        {isUnavailable && <CardWarning>{DATA_UNAVAILABLE_MESSAGE}</CardWarning>}
      </Column>
      <ReadingStats conditions={conditions} />
    </Card>
  );
}
