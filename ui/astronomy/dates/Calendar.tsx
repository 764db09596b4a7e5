import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { getMonth, getYear } from '../../../core/time/calendar';
import { Column } from '../../components/Flex';
import { useSelectedDate } from '../useSelectedDate';
import { CalendarHeader } from './CalendarHeader';
import { type CalendarUnit, createCalendarPage } from './calendarPages';
import { DayGrid, MAX_DAY_GRID_HEIGHT } from './DayGrid';
import { OptionGrid } from './OptionGrid';

const UNIT_AFTER_TITLE_PRESS: Record<CalendarUnit, CalendarUnit> = {
  day: 'month',
  month: 'year',
  year: 'day',
};

interface CalendarProps {
  onSelect: (date: string) => void;
  /** Keeps the arrows still from page to page in a sheet, which grows upwards. */
  hasFixedHeight?: boolean;
}

/** Opens at the selected date's month. Its title leads to the months of the year, and then to the years. */
export function Calendar({ onSelect, hasFixedHeight = false }: CalendarProps): ReactElement {
  const { date } = useSelectedDate();
  const [month, setMonth] = useState(getMonth(date));
  const [unit, setUnit] = useState<CalendarUnit>('day');
  const page = createCalendarPage(unit, month);

  function containsSelectedDate(optionMonth: string): boolean {
    return unit === 'year' ? getYear(optionMonth) === getYear(date) : optionMonth === getMonth(date);
  }

  function openOption(optionMonth: string): void {
    setMonth(optionMonth);
    setUnit(unit === 'year' ? 'month' : 'day');
  }

  return (
    <Column $padding="sm">
      <CalendarHeader
        page={page}
        onChangeMonth={setMonth}
        onPressTitle={() => setUnit(UNIT_AFTER_TITLE_PRESS[unit])}
      />
      <View style={hasFixedHeight && { minHeight: MAX_DAY_GRID_HEIGHT }}>
        {unit === 'day' ? (
          <DayGrid month={month} onSelect={onSelect} />
        ) : (
          <OptionGrid options={page.options} isHighlighted={containsSelectedDate} onSelect={openOption} />
        )}
      </View>
    </Column>
  );
}
