import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import type { Nowcast } from '../../../core/weather/currentConditions';
import { RADII, SPACING } from '../../../theme/metrics';
import { FeatureCard } from '../../components/Card';
import { CardBody } from '../../components/CardBody';
import { CardHeader } from '../../components/CardHeader';
import { Column, Row } from '../../components/Flex';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ConditionIcon } from '../../weather/ConditionIcon';
import type { ForecastSource } from '../useForecastSource';
import { SourceCardBody } from './SourceCardBody';

const CONDITION_ICON_SIZE = 72;

function NowcastDetails({ nowcast }: { nowcast: Nowcast }): ReactElement {
  const startTime = formatTimeOfDay(Date.parse(nowcast.validFrom));
  const endTime = formatTimeOfDay(Date.parse(nowcast.validTo));
  return (
    <CardBody accessible>
      <Row $gap="md">
        <Column $gap="xs" $grow>
          <Text variant="headline">{nowcast.text}</Text>
          <Row style={{ flexWrap: 'wrap', columnGap: SPACING.sm }}>
            <Text weight="semibold">{nowcast.area}</Text>
            <Text color="textSecondary">
              {startTime} to {endTime}
            </Text>
          </Row>
        </Column>
        <ConditionIcon name={nowcast.iconName} size={CONDITION_ICON_SIZE} />
      </Row>
    </CardBody>
  );
}

function NowcastSkeleton(): ReactElement {
  return (
    <CardBody>
      <Row $gap="md">
        <Column $gap="md" $grow>
          <Skeleton width="80%" height={SPACING.xl} />
          <Skeleton width="60%" height={SPACING.lg} />
        </Column>
        <Skeleton width={CONDITION_ICON_SIZE} height={CONDITION_ICON_SIZE} radius={RADII.pill} />
      </Row>
    </CardBody>
  );
}

export function NowcastCard({
  source,
  nowcast,
}: {
  source: ForecastSource;
  nowcast: Nowcast | undefined;
}): ReactElement {
  return (
    <FeatureCard testID="nowcast-card">
      <CardHeader title="Next 2 hours" icon={ClockIcon} />
      <SourceCardBody source={source} hasData={nowcast !== undefined} skeleton={<NowcastSkeleton />}>
        {nowcast && <NowcastDetails nowcast={nowcast} />}
      </SourceCardBody>
    </FeatureCard>
  );
}
