import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardBody } from '../../components/CardBody';
import { CardHeader } from '../../components/CardHeader';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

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
      <CardBody $paddingBottom="md">{children}</CardBody>
    </Card>
  );
}
