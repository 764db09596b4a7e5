import { styled } from 'styled-components/native';
import { RADII } from '../../theme/metrics';

export const LegendDot = styled.View<{ $color: string }>`
  width: 9px;
  height: 9px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ $color }) => $color};
`;
