import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../theme/metrics';
import { Column, Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconGlyph;
  message: string;
}

const Container = styled(Row)`
  border-radius: ${RADII.callout}px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;

const Bar = styled(Container)`
  max-width: 100%;
  padding: ${SPACING.sm}px ${SPACING.md}px;
`;

/** An amber status bar. */
export function Notice({ icon, message }: NoticeProps): ReactElement {
  return (
    <Bar accessible role="status" $gap="sm" $justify="center">
      <Icon glyph={icon} size="sm" weight="bold" color="warningText" />
      <Text variant="caption" weight="semibold" color="warningText">
        {message}
      </Text>
    </Bar>
  );
}

/** An amber notice that the user presses to resolve. */
export function ActionNotice({
  icon,
  message,
  actionLabel,
  onPress,
}: NoticeProps & { actionLabel: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Container $gap="md" $padding="md">
        <Icon glyph={icon} color="warningText" />
        <Column $grow>
          <Text variant="caption" weight="semibold" color="warningText">
            {message}
          </Text>
        </Column>
        <Text variant="label" weight="extrabold" color="warningText">
          {actionLabel}
        </Text>
      </Container>
    </Touchable>
  );
}
