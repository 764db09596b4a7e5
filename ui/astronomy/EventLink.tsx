import type { ReactElement, ReactNode } from 'react';
import { ASTRONOMY_DATE_RANGE, isDateInRange } from '../../core/astronomy/dateRange';
import { getEventDate } from '../../core/astronomy/eventTime';
import { Touchable } from '../components/Touchable';
import type { DateLinkProps } from './DetailScreen';

interface EventLinkProps extends DateLinkProps {
  timestamp: string;
  children: ReactNode;
}

/** A row that opens the date of an event. */
export function EventLink({ timestamp, onOpenDate, children }: EventLinkProps): ReactElement {
  const date = getEventDate(timestamp);
  return (
    <Touchable
      accessibilityHint="Shows this date"
      disabled={!isDateInRange(date, ASTRONOMY_DATE_RANGE)}
      onPress={() => onOpenDate(date)}
    >
      {children}
    </Touchable>
  );
}
