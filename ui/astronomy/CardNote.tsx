import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../components/Text';

const Container = styled.View`
  margin-top: -${SPACING.sm}px;
  padding: 0px ${SPACING.lg}px ${SPACING.md}px;
`;

/** An explanation directly under a `CardHeader`. */
export function CardNote({ children }: { children: string }): ReactElement {
  return (
    <Container>
      <Text variant="caption">{children}</Text>
    </Container>
  );
}
