import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const Body = styled.View`
  padding: 0px ${SPACING.lg}px ${SPACING.md}px;
`;

export function ChartCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      <CardHeader title="Next 48 hours">
        <Row aria-hidden $gap="sm">
          <Row $gap="xxs">
            <Icon glyph={ThermometerSimpleIcon} size="sm" weight="fill" color="temperatureText" />
            <Text variant="caption">°C</Text>
          </Row>
          <Row $gap="xxs">
            <Icon glyph={DropIcon} size="sm" weight="fill" color="rain" />
            <Text variant="caption">Rain</Text>
          </Row>
        </Row>
      </CardHeader>
      <Body>{children}</Body>
    </Card>
  );
}
