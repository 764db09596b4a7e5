import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { DAYS_PER_WEEK, getWeekdayIndex, listDatesOfMonth } from '../../../core/time/calendar';
import { formatDate } from '../../../core/time/singaporeTime';
import { RADII, SPACING } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CellText } from '../CellText';
import { MoonPhaseIcon } from '../moon/MoonPhaseIcon';
import { useAstronomy } from '../useAstronomy';
import { useSelectedDate } from '../useSelectedDate';
import { describeDate } from './describeDate';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const WEEKDAY_ROW_HEIGHT = 26;
const CELL_HEIGHT = 52;

/** The height of a month that touches six weeks. */
export const MAX_DAY_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * CELL_HEIGHT;

const Cell = styled(Touchable)<{ $isToday: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xxs}px;
  height: ${CELL_HEIGHT}px;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme, $isToday }) => ($isToday ? theme.colors.accentSurface : 'transparent')};
`;

/** Returns rows from Monday to Sunday, with undefined for the dates of other months. */
function listWeeks(month: string): (string | undefined)[][] {
  const dates = listDatesOfMonth(month);
  const leadingCount = getWeekdayIndex(`${month}-01`);
  return Array.from({ length: Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    WEEKDAY_LABELS.map((_label, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount]),
  );
}

/** A month's dates with their moon phases. A date can be chosen while the phases are missing. */
export function DayGrid({
  month,
  onSelect,
}: {
  month: string;
  onSelect: (date: string) => void;
}): ReactElement {
  const { date: selectedDate, today } = useSelectedDate();
  const { data } = useAstronomy('month', `${month}-01`);

  function renderCell(date: string | undefined, index: number): ReactElement {
    if (date === undefined) {
      return <Column key={index} $grow />;
    }
    const summary = data?.days.find((day) => day.date === date);
    const isSelected = date === selectedDate;
    return (
      <Cell
        key={index}
        role="radio"
        aria-label={describeDate(date, date === today, summary)}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        $isToday={date === today}
      >
        {isSelected && <GradientFill gradient="selected" radius={RADII.field} />}
        <MoonPhaseIcon phase={summary?.moonPhase} size={22} />
        <CellText variant="caption" weight="semibold" color={isSelected ? 'onAccent' : 'textHeading'}>
          {formatDate(date, 'D')}
        </CellText>
      </Cell>
    );
  }

  return (
    <View role="radiogroup" aria-label="Calendar">
      <Row aria-hidden style={{ height: WEEKDAY_ROW_HEIGHT }}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="micro" color="textSecondary" align="center" style={{ flex: 1 }}>
            {label}
          </Text>
        ))}
      </Row>
      {listWeeks(month).map((week, index) => (
        <Row key={index}>{week.map(renderCell)}</Row>
      ))}
    </View>
  );
}
