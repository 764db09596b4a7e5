import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { DividedList, Divider } from './Divider';
import { Row } from './Flex';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  /** A third line, under the value. */
  detail?: string;
  /** Shown before the value. */
  icon?: ReactNode;
}

export const StatCell = styled.View`
  flex: 1;
  align-items: center;
  gap: ${SPACING.xxs}px;
  padding: ${SPACING.md}px ${SPACING.xs}px;
`;

export function Stat({ label, value, unit, detail, icon }: StatProps): ReactElement {
  return (
    <StatCell accessible>
      <Text variant="caption" align="center">
        {label}
      </Text>
      <Row $gap="xs" $justify="center" style={{ alignSelf: 'stretch' }}>
        {icon}
        <Text variant="value" align="center" isTabular>
          {value}
          {unit !== undefined && <Text variant="caption"> {unit}</Text>}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" align="center">
          {detail}
        </Text>
      )}
    </StatCell>
  );
}

/** Equal columns of `Stat`s at the foot of a card, under a divider. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Divider />
      <Row $align="stretch">
        <DividedList>{children}</DividedList>
      </Row>
    </>
  );
}
