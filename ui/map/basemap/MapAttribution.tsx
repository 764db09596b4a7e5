import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';

const Backdrop = styled.View`
  align-self: flex-start;
  padding: 0px ${SPACING.sm}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.glassTint};
`;

export function MapAttribution(): ReactElement {
  return (
    <Backdrop pointerEvents="none">
      <Text variant="micro" weight="regular" color="textBody">
        © OpenStreetMap contributors · URA, SLA
      </Text>
    </Backdrop>
  );
}
