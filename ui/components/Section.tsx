import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';
import { DividedList } from './Divider';
import { Column } from './Flex';
import { Text } from './Text';

const Title = styled(Text)`
  padding: ${SPACING.xs}px ${SPACING.sm}px 0px;
`;

/** A titled card whose children are rows with dividers between them. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column $gap="sm">
      <Title variant="section" role="heading">
        {title}
      </Title>
      <Card>
        <DividedList>{children}</DividedList>
      </Card>
    </Column>
  );
}
