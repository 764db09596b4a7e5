import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../components/Text';

const Container = styled.View`
  align-self: flex-start;
  padding: ${SPACING.xs}px ${SPACING.sm}px;
  border-radius: ${SPACING.sm}px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;

/** Amber text within a card. Unlike a `Badge`, it wraps. */
export function CardWarning({ children }: { children: ReactNode }): ReactElement {
  return (
    <Container role="status">
      <Text variant="caption" weight="semibold" color="warningText">
        {children}
      </Text>
    </Container>
  );
}
