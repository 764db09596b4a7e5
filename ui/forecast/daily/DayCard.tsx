import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { RangeBar } from '../../../core/forecast/rangeBar';
import { formatDayAndMonth, formatSingaporeTime, getStartOfDayMs } from '../../../core/time/singaporeTime';
import { getConditionLabel, getWmoCondition } from '../../../core/weather/conditions';
import { formatInteger, formatTemperature } from '../../../core/weather/formatValues';
import type { DailyForecast } from '../../../core/weather/schemas';
import { RADII, SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ConditionIcon } from '../../weather/ConditionIcon';
import { TemperatureRange } from './TemperatureRange';

const CONDITION_ICON_SIZE = 42;
const DATE_GAP = 6;

interface DayCardProps {
  day: DailyForecast;
  rangeBar: RangeBar;
  isToday: boolean;
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  padding: ${SPACING.lg}px ${SPACING.lg}px ${SPACING.lg}px ${SPACING.md}px;
`;

const Figures = styled(Column)`
  width: 44%;
`;

export function DayCard({ day, rangeBar, isToday }: DayCardProps): ReactElement {
  const dateMs = getStartOfDayMs(day.date);
  const condition = getWmoCondition(day.code);
  const rainChance = formatInteger(day.rainProb, '%');
  const uvText = `UV ${formatInteger(day.uvMax)}`;
  const description = [
    isToday ? 'Today' : formatSingaporeTime(dateMs, 'dddd D MMMM'),
    getConditionLabel(condition),
    `${formatTemperature(day.tMin)} to ${formatTemperature(day.tMax)}`,
    `${rainChance} chance of rain`,
    uvText,
  ].join(', ');

  return (
    <Container accessible role="group" aria-label={description}>
      <ConditionIcon name={condition} size={CONDITION_ICON_SIZE} />
      <Column $gap="xxs" $grow>
        <Row $align="baseline" style={{ flexWrap: 'wrap', columnGap: DATE_GAP }}>
          <Text variant="value">{isToday ? 'Today' : formatSingaporeTime(dateMs, 'ddd')}</Text>
          {!isToday && (
            <Text variant="caption" weight="semibold">
              {formatDayAndMonth(dateMs)}
            </Text>
          )}
        </Row>
        <Text variant="caption">{getConditionLabel(condition)}</Text>
      </Column>
      <Figures $gap="xs">
        <TemperatureRange day={day} rangeBar={rangeBar} />
        <Row $justify="space-between" style={{ flexWrap: 'wrap' }}>
          <Row $gap="xs">
            <Icon glyph={DropIcon} size="sm" weight="fill" color="rain" />
            <Text variant="caption" weight="semibold" color="textAccent" isTabular>
              {rainChance}
            </Text>
          </Row>
          <Row $gap="xs">
            <Text variant="caption" weight="semibold" isTabular>
              {uvText}
            </Text>
            <Icon glyph={SunIcon} size="sm" weight="fill" color="sun" />
          </Row>
        </Row>
      </Figures>
    </Container>
  );
}

export function DayCardSkeleton(): ReactElement {
  return (
    <Container>
      <Skeleton width={CONDITION_ICON_SIZE} height={CONDITION_ICON_SIZE} radius={RADII.pill} />
      <Column $gap="sm" $grow>
        <Skeleton width="60%" height={SPACING.lg} />
        <Skeleton width="85%" height={SPACING.md} />
      </Column>
      <Figures $gap="sm">
        <Skeleton height={SPACING.lg} />
        <Skeleton height={SPACING.md} />
      </Figures>
    </Container>
  );
}
