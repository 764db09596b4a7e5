import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { formatTideHeight, type Tide } from '../../../core/astronomy/tide';
import { DAYS_PER_WEEK } from '../../../core/time/calendar';
import { formatDate } from '../../../core/time/singaporeTime';
import { MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList } from '../../components/Divider';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateLabel } from '../astronomyTexts';
import { CardFallback } from '../CardFallback';
import { CellText } from '../CellText';
import type { DateLinkProps } from '../DetailScreen';
import { useDaySummaries } from '../useDaySummaries';
import { useSelectedDate } from '../useSelectedDate';
import { describeTide, TIDE_TYPE_LABELS } from './tideTexts';

const MAX_TIDES_PER_DAY = 4;
const ARROW_PATHS = { high: 'M0 7 L4 1 L8 7 Z', low: 'M0 1 L4 7 L8 1 Z' };

const TableRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  padding: ${SPACING.sm}px ${SPACING.sm}px ${SPACING.sm}px ${SPACING.lg}px;
`;

const DateCell = styled.View`
  width: 42px;
`;

function TideArrow({ type }: Pick<Tide, 'type'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={8} height={8}>
      <Path d={ARROW_PATHS[type]} fill={type === 'high' ? colors.textAccent : colors.temperatureText} />
    </Svg>
  );
}

function TideCell({ tide }: { tide: Tide | undefined }): ReactElement {
  if (tide === undefined) {
    return (
      <Column $align="center" $grow>
        <Text variant="caption">{MISSING_VALUE_TEXT}</Text>
      </Column>
    );
  }
  return (
    <Column $align="center" $grow>
      <CellText variant="label">{formatEventTime(tide.time)}</CellText>
      <Row $gap="xs">
        <TideArrow type={tide.type} />
        <CellText variant="caption">{formatTideHeight(tide.height)}</CellText>
      </Row>
    </Column>
  );
}

/** The highs and lows of the week that starts on the selected date. */
export function TideTableCard({ onOpenDate }: DateLinkProps): ReactElement {
  const { date: selectedDate, today } = useSelectedDate();
  const { data: days, hasFailed } = useDaySummaries(selectedDate, DAYS_PER_WEEK);
  if (days === undefined) {
    return <CardFallback subject="the tide table" hasFailed={hasFailed} skeletonHeight={428} />;
  }
  return (
    <Card>
      <DividedList>
        <CardHeader title="7 days">
          <Row aria-hidden $gap="md">
            {(['high', 'low'] as const).map((type) => (
              <Row key={type} $gap="xs">
                <TideArrow type={type} />
                <Text variant="caption">{TIDE_TYPE_LABELS[type]}</Text>
              </Row>
            ))}
          </Row>
        </CardHeader>
        {days.map(({ date, tides }) => (
          <TableRow
            key={date}
            aria-label={[formatDateLabel(date, today), ...tides.map(describeTide)].join(', ')}
            onPress={() => onOpenDate(date)}
          >
            <DateCell>
              <Text variant="micro" color="textSecondary">
                {date === today ? 'Today' : formatDate(date, 'ddd')}
              </Text>
              <Text variant="value">{formatDate(date, 'D')}</Text>
            </DateCell>
            {Array.from({ length: MAX_TIDES_PER_DAY }, (_, index) => (
              <TideCell key={index} tide={tides[index]} />
            ))}
          </TableRow>
        ))}
      </DividedList>
    </Card>
  );
}
