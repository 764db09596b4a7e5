import type { ReactElement } from 'react';
import { getLocationLabel, type NamedLocation } from '../../core/location/currentLocation';
import { formatTimeOfDay } from '../../core/time/singaporeTime';
import type { CurrentConditions } from '../../core/weather/currentConditions';
import { formatTemperature, MISSING_VALUE_TEXT } from '../../core/weather/formatValues';
import type { WeatherSourceKey } from '../../core/weather/weatherCache';
import { CardSkeleton } from '../astronomy/CardSkeleton';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { ConditionIcon } from '../weather/ConditionIcon';
import { DATA_UNAVAILABLE_MESSAGE } from '../weather/SourceNotices';
import { StaleScope } from '../weather/StaleScope';
import { useSourceStatus } from '../weather/useSourceStatus';
import { CardWarning } from './CardWarning';
import { ReadingStats } from './ReadingStats';
import { useTodayForecast } from './useTodayForecast';

const ICON_SIZE = 84;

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

function TemperatureAndNowcast({ conditions }: { conditions: CurrentConditions }): ReactElement {
  const { temperature, nowcast } = conditions;
  return (
    <Row $gap="sm" $align="flex-start">
      <Column $grow>
        <Row $gap="md">
          <StaleScope isStale={temperature?.isStale}>
            <Text variant="display" weight={temperature ? 'extrabold' : 'regular'}>
              {formatTemperature(temperature?.value)}
            </Text>
          </StaleScope>
          <TemperatureRange />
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
      {nowcast && (
        <StaleScope isStale={nowcast.isStale}>
          <ConditionIcon name={nowcast.iconName} size={ICON_SIZE} />
        </StaleScope>
      )}
    </Row>
  );
}

export function ConditionsCard({ location, conditions }: ConditionsCardProps): ReactElement {
  const { temperature, nowcast } = conditions;
  const { isUnavailable } = useSourceStatus(...CONDITIONS_SOURCE_KEYS);
  const { isLoading } = useSourceStatus('temperature');
  if (isLoading && temperature === undefined) {
    return <CardSkeleton height={207} />;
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
          <TemperatureAndNowcast conditions={conditions} />
        </Column>
        {isUnavailable && <CardWarning>{DATA_UNAVAILABLE_MESSAGE}</CardWarning>}
      </Column>
      <ReadingStats conditions={conditions} />
    </Card>
  );
}
