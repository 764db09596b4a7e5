import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { type ReactElement, useState } from 'react';
import { formatDate } from '../../../core/time/singaporeTime';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSelectedDate } from '../useSelectedDate';
import { Calendar } from './Calendar';
import { Tile } from './DateTile';

/** Names the selected month, and opens a sheet for choosing any date. */
export function CalendarButton({ width }: { width: number }): ReactElement {
  const { date, today, selectDate } = useSelectedDate();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(nextDate: string): void {
    selectDate(nextDate);
    setIsOpen(false);
  }

  return (
    <>
      <Tile aria-label="Choose a date" onPress={() => setIsOpen(true)} style={{ width }}>
        <Icon glyph={CalendarBlankIcon} size="lg" color="textAccent" />
        <Text variant="micro" color="textAccent" align="center">
          {formatDate(date, 'MMM\nYYYY')}
        </Text>
      </Tile>
      <Sheet title="Choose a date" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Calendar onSelect={handleSelect} hasFixedHeight />
        <Column $padding="lg" style={{ paddingTop: 0, paddingBottom: 0 }}>
          <Button label="Go to today" variant="secondary" onPress={() => handleSelect(today)} />
        </Column>
      </Sheet>
    </>
  );
}
