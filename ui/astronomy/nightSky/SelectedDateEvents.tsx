import type { ReactNode } from 'react';
import { getEventDate } from '../../../core/astronomy/eventTime';
import { FeatureCard } from '../../components/Card';
import { useSelectedDate } from '../useSelectedDate';
import { useUpcomingEvents } from '../useUpcomingEvents';
import { SkyEventRow } from './SkyEventRow';
import { describeSkyEvent } from './skyEventTexts';

/** A card for each event that starts on the selected date or continues into it. Most dates have none. */
export function SelectedDateEvents(): ReactNode {
  const { date, today } = useSelectedDate();
  const { data: events } = useUpcomingEvents();
  return events?.skyEvents
    .filter((event) => getEventDate(describeSkyEvent(event).start) <= date)
    .map((event) => (
      <FeatureCard key={event.time} accessible>
        <SkyEventRow event={event} today={today} />
      </FeatureCard>
    ));
}
