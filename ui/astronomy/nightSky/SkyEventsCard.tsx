import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList, Divider } from '../../components/Divider';
import { CardFallback } from '../CardFallback';
import { CardNote } from '../CardNote';
import type { DateLinkProps } from '../DetailScreen';
import { EventLink } from '../EventLink';
import { useSelectedDate } from '../useSelectedDate';
import { useUpcomingEvents } from '../useUpcomingEvents';
import { SkyEventRow } from './SkyEventRow';
import { describeSkyEvent } from './skyEventTexts';

export function SkyEventsCard({ onOpenDate }: DateLinkProps): ReactElement {
  const { today } = useSelectedDate();
  const { data: events, hasFailed } = useUpcomingEvents();
  if (events === undefined) {
    return <CardFallback subject="the coming events" hasFailed={hasFailed} skeletonHeight={720} />;
  }
  return (
    <Card>
      <CardHeader title="Coming up" />
      <CardNote>As seen from Singapore. Never look at the sun without a solar filter.</CardNote>
      <Divider />
      <DividedList>
        {events.skyEvents.map((event) => (
          <EventLink key={event.time} timestamp={describeSkyEvent(event).start} onOpenDate={onOpenDate}>
            <SkyEventRow event={event} today={today} />
          </EventLink>
        ))}
      </DividedList>
    </Card>
  );
}
