import type { ReactElement } from 'react';
import type { PeriodWeather } from '../../core/forecast/forecastPeriods';
import { formatRainTotal } from '../../core/forecast/periodTexts';
import { MISSING_VALUE_TEXT } from '../../core/weather/formatValues';
import { Text } from '../components/Text';

export function RainTotal({ weather }: { weather: PeriodWeather | undefined }): ReactElement {
  const rainTotal = weather && formatRainTotal(weather);
  const hasRain = weather !== undefined && weather.rainMm > 0;
  const color = hasRain ? 'textAccent' : 'textSecondary';
  return (
    <Text variant="label" weight={hasRain ? 'bold' : 'regular'} color={color} align="right" isTabular>
      {rainTotal ?? MISSING_VALUE_TEXT}
      {rainTotal !== undefined && (
        <Text variant="micro" weight={hasRain ? 'semibold' : 'regular'} color={color}>
          {' mm'}
        </Text>
      )}
    </Text>
  );
}
