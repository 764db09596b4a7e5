import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the leading edge. */
  icon?: ReactNode;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** Shown at the trailing edge, after `value`. */
  children?: ReactNode;
}

const Container = styled(Row)`
  min-height: ${CONTROL_HEIGHT + SPACING.xs}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;

export function ListRow({ title, subtitle, icon, value, children }: ListRowProps): ReactElement {
  return (
    <Container $gap="md">
      {icon}
      <Column $grow>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {value !== undefined && (
        <Text color="textSecondary" align="right">
          {value}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow({
  onPress,
  children,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <ListRow {...rowProps}>
        {children}
        <Icon glyph={CaretRightIcon} size="sm" weight="bold" color="textSecondary" />
      </ListRow>
    </Touchable>
  );
}
