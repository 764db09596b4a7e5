import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADAR_COLOR_STOPS } from '../../../core/weather/radarScale';
import { RADII, SPACING } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';

const Scale = styled.View`
  flex-direction: row;
  width: ${RADAR_COLOR_STOPS.length * 7}px;
  height: ${SPACING.sm}px;
  overflow: hidden;
  border-radius: ${RADII.pill}px;
`;

export function RadarLegend(): ReactElement {
  return (
    <Row
      accessible
      role="img"
      aria-label="Radar colours run from blue for drizzle to purple for heavy rain"
      $gap="xs"
    >
      <Text variant="micro" weight="regular" color="textSecondary">
        Drizzle
      </Text>
      <Scale>
        {RADAR_COLOR_STOPS.map(({ color }) => (
          <Column key={color} $grow style={{ backgroundColor: color }} />
        ))}
      </Scale>
      <Text variant="micro" weight="regular" color="textSecondary">
        Heavy
      </Text>
    </Row>
  );
}
