import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import { Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardHeaderProps {
  title: string;
  icon?: IconGlyph;
  /** Makes the whole header a link that ends in "Details". */
  onOpenDetails?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

const Container = styled(Row)`
  min-height: ${CONTROL_HEIGHT}px;
  padding: 0px ${SPACING.lg}px;
`;

export function CardHeader({ title, icon, onOpenDetails, children }: CardHeaderProps): ReactElement {
  const content = (
    <Container $gap="xs">
      <Row $gap="sm" $grow style={{ paddingTop: SPACING.md, paddingBottom: SPACING.md }}>
        {icon && <Icon glyph={icon} size="sm" color="textSecondary" />}
        <Text variant="section" role={onOpenDetails ? undefined : 'heading'}>
          {title}
        </Text>
      </Row>
      {children}
      {onOpenDetails && (
        <>
          <Text variant="label" color="textAccent">
            Details
          </Text>
          <Icon glyph={CaretRightIcon} size="sm" weight="bold" color="textAccent" />
        </>
      )}
    </Container>
  );
  if (onOpenDetails === undefined) {
    return content;
  }
  return (
    <Touchable aria-label={`${title} details`} onPress={onOpenDetails}>
      {content}
    </Touchable>
  );
}
