import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList, Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { formatDateLabel, getEventDate } from '../astronomyTexts';
import { CardFallback } from '../CardFallback';
import { CardNote } from '../CardNote';
import type { DateLinkProps } from '../DetailScreen';
import { EventLink } from '../EventLink';
import { useSelectedDate } from '../useSelectedDate';
import { useUpcomingEvents } from '../useUpcomingEvents';
import { SkyEventIcon } from './SkyEventIcon';
import { describeSkyEvent } from './skyEventTexts';

const EventRow = styled(Row)`
  padding: ${SPACING.md}px ${SPACING.lg}px;
`;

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
        {events.skyEvents.map((event) => {
          const { title, start, timeText, detail } = describeSkyEvent(event);
          return (
            <EventLink key={event.time} timestamp={start} onOpenDate={onOpenDate}>
              <EventRow $gap="md">
                <SkyEventIcon event={event} />
                <Column $gap="xxs" $grow>
                  <Text variant="label">{title}</Text>
                  <Text variant="caption" weight="semibold" color="textAccent">
                    {formatDateLabel(getEventDate(start), today)}, {timeText}
                  </Text>
                  <Text variant="caption">{detail}</Text>
                </Column>
              </EventRow>
            </EventLink>
          );
        })}
      </DividedList>
    </Card>
  );
}
