import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { RangeBar } from '../../../core/forecast/rangeBar';
import { formatTemperature } from '../../../core/weather/formatValues';
import type { DailyForecast } from '../../../core/weather/schemas';
import { TEMPERATURE_GRADIENT } from '../../../theme/forecastColors';
import { RADII } from '../../../theme/metrics';
import { Row } from '../../components/Flex';
import { Text } from '../../components/Text';

const BAR_HEIGHT = 6;

const Track = styled.View`
  flex: 1;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Bar = styled.View`
  overflow: hidden;
  border-radius: ${RADII.pill}px;
  opacity: ${({ theme }) => theme.artworkOpacity};
`;

export function TemperatureRange({
  day,
  rangeBar,
}: {
  day: DailyForecast;
  rangeBar: RangeBar;
}): ReactElement {
  const { offset, length } = rangeBar;
  return (
    <Row $gap="sm">
      <Text variant="label" weight="bold" color="temperatureLow" isTabular>
        {formatTemperature(day.tMin)}
      </Text>
      <Track>
        <Bar style={{ left: `${offset * 100}%`, width: `${length * 100}%` }}>
          {/* The gradient spans the whole track, so a temperature has the same colour on every day. */}
          <LinearGradient
            colors={TEMPERATURE_GRADIENT}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ left: `${(-offset / length) * 100}%`, width: `${100 / length}%`, height: BAR_HEIGHT }}
          />
        </Bar>
      </Track>
      <Text variant="label" weight="bold" color="temperatureHigh" isTabular>
        {formatTemperature(day.tMax)}
      </Text>
    </Row>
  );
}
