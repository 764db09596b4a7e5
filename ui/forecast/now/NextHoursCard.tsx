import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { type ForecastPeriod, hasAnyWeather } from '../../../core/forecast/forecastPeriods';
import { describePeriod } from '../../../core/forecast/periodTexts';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { formatDecimal, formatTemperature, MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Skeleton } from '../../components/Skeleton';
import { StatCell, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { ConditionIcon } from '../../weather/ConditionIcon';
import type { ForecastSource } from '../useForecastSource';
import { SourceCardBody } from './SourceCardBody';

const CONDITION_ICON_SIZE = 40;
const CELL_CONTENT_HEIGHT = 103;

function HourCell({ period }: { period: ForecastPeriod }): ReactElement {
  const { startMs, weather } = period;
  const hasRain = weather && weather.rainMm > 0;
  return (
    <StatCell accessible role="group" aria-label={describePeriod(period)}>
      <Text variant="caption" isTabular>
        {formatTimeOfDay(startMs)}
      </Text>
      <ConditionIcon name={weather?.iconName ?? 'unknown'} size={CONDITION_ICON_SIZE} />
      <Text variant="value" isTabular>
        {formatTemperature(weather?.temperatureCelsius)}
      </Text>
      <Text
        variant="caption"
        weight={hasRain ? 'bold' : 'regular'}
        color={hasRain ? 'textAccent' : 'textSecondary'}
      >
        {weather ? `${formatDecimal(weather.rainMm)} mm` : MISSING_VALUE_TEXT}
      </Text>
    </StatCell>
  );
}

export function NextHoursCard({
  source,
  periods,
}: {
  source: ForecastSource;
  periods: ForecastPeriod[];
}): ReactElement {
  const skeleton = (
    <StatRow>
      {periods.map(({ startMs }) => (
        <StatCell key={startMs}>
          <Skeleton width="60%" height={CELL_CONTENT_HEIGHT} />
        </StatCell>
      ))}
    </StatRow>
  );
  return (
    <Card testID="next-hours-card">
      <CardHeader title="Next 3 hours" icon={ClockIcon}>
        <Text variant="caption">All Singapore</Text>
      </CardHeader>
      <SourceCardBody source={source} hasData={hasAnyWeather(periods)} skeleton={skeleton}>
        <StatRow>
          {periods.map((period) => (
            <HourCell key={period.startMs} period={period} />
          ))}
        </StatRow>
      </SourceCardBody>
    </Card>
  );
}
