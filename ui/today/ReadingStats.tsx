import type { ReactElement } from 'react';
import type { CurrentConditions } from '../../core/weather/currentConditions';
import { formatDecimal, formatInteger } from '../../core/weather/formatValues';
import { Stat, StatRow } from '../components/StatRow';
import { StaleScope } from '../weather/StaleScope';
import { WindArrow } from '../weather/WindArrow';

export function ReadingStats({ conditions }: { conditions: CurrentConditions }): ReactElement {
  const { humidity, wind, rainfall } = conditions;
  return (
    <StatRow>
      <StaleScope isStale={humidity?.isStale}>
        <Stat label="Humidity" value={formatInteger(humidity?.value, '%')} />
      </StaleScope>
      <StaleScope isStale={wind?.isStale}>
        <Stat
          label="Wind"
          icon={wind && <WindArrow speedKmh={wind.value} directionDegrees={wind.windDirectionDegrees} />}
          value={formatInteger(wind?.value)}
          unit={wind && 'km/h'}
        />
      </StaleScope>
      <StaleScope isStale={rainfall?.isStale}>
        <Stat label="Rain, 5 min" value={formatDecimal(rainfall?.value)} unit={rainfall && 'mm'} />
      </StaleScope>
    </StatRow>
  );
}
