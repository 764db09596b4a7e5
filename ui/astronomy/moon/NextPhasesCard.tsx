import type { ReactElement } from 'react';
import type { PrincipalPhase } from '../../../core/astronomy/moonPhase';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { formatDaysUntil, formatEventDateTime } from '../astronomyTexts';
import { CardFallback } from '../CardFallback';
import type { DateLinkProps } from '../DetailScreen';
import { EventLink } from '../EventLink';
import { useSelectedDate } from '../useSelectedDate';
import { useUpcomingEvents } from '../useUpcomingEvents';
import { MoonPhaseIcon } from './MoonPhaseIcon';

const CYCLE_FRACTIONS: Record<PrincipalPhase['name'], number> = {
  'New Moon': 0,
  'First Quarter': 0.25,
  'Full Moon': 0.5,
  'Last Quarter': 0.75,
};

export function NextPhasesCard({ onOpenDate }: DateLinkProps): ReactElement {
  const { today, isToday } = useSelectedDate();
  const { data: events, hasFailed } = useUpcomingEvents();
  if (events === undefined) {
    return <CardFallback subject="the next phases" hasFailed={hasFailed} skeletonHeight={270} />;
  }
  return (
    <Card>
      <DividedList>
        <CardHeader title="Next phases" />
        {events.principalPhases.map(({ name, time }) => (
          <EventLink key={time} timestamp={time} onOpenDate={onOpenDate}>
            <ListRow
              icon={<MoonPhaseIcon phase={CYCLE_FRACTIONS[name]} size={30} />}
              title={name}
              subtitle={formatEventDateTime(time, today)}
              value={isToday ? formatDaysUntil(time, today) : undefined}
            />
          </EventLink>
        ))}
      </DividedList>
    </Card>
  );
}
