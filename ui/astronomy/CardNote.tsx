import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../components/Text';

/** An explanation directly under a `CardHeader`. */
export const CardNote = styled(Text).attrs({ variant: 'caption' })`
  margin-top: -${SPACING.sm}px;
  padding: 0px ${SPACING.lg}px ${SPACING.md}px;
`;
