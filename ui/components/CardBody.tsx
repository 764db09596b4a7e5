import styled from 'styled-components/native';
import { SPACING, type SpacingToken } from '../../theme/metrics';
import { Column } from './Flex';

/** Content under a `CardHeader`, which supplies the space above it. */
export const CardBody = styled(Column)<{ $paddingBottom?: SpacingToken }>`
  padding: 0px ${SPACING.lg}px ${({ $paddingBottom = 'lg' }) => SPACING[$paddingBottom]}px;
`;
