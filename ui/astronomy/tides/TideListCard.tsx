import { type ReactElement, useState } from 'react';
import type { VeryLowTide } from '../../../core/astronomy/astroEvents';
import { formatEventTime, getEventDate } from '../../../core/astronomy/eventTime';
import { formatTideHeight, type Tide } from '../../../core/astronomy/tide';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList, Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDateLabel } from '../astronomyTexts';
import { CardNote } from '../CardNote';
import type { DateLinkProps } from '../DetailScreen';
import { EventLink } from '../EventLink';
import { useSelectedDate } from '../useSelectedDate';

const COLLAPSED_ROW_COUNT = 4;

interface TideListCardProps extends DateLinkProps {
  title: string;
  note: string;
  tides: (Tide | VeryLowTide)[];
}

export function TideListCard({ title, note, tides, onOpenDate }: TideListCardProps): ReactElement {
  const { today } = useSelectedDate();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTides = isExpanded ? tides : tides.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card>
      <CardHeader title={title} />
      <CardNote>{note}</CardNote>
      <Divider />
      <DividedList>
        {tides.length === 0 && <ListRow title="None predicted" />}
        {visibleTides.map((tide) => (
          <EventLink key={tide.time} timestamp={tide.time} onOpenDate={onOpenDate}>
            <ListRow
              title={formatDateLabel(getEventDate(tide.time), today)}
              subtitle={formatEventTime(tide.time)}
            >
              {'isDaylight' in tide && (
                <Badge
                  label={tide.isDaylight ? 'Daylight' : 'Dark'}
                  tone={tide.isDaylight ? 'warning' : 'neutral'}
                />
              )}
              <Text variant="value" color="textAccent" isTabular>
                {formatTideHeight(tide.height)}
              </Text>
            </ListRow>
          </EventLink>
        ))}
        {tides.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${tides.length}`}
            variant="plain"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Card>
  );
}
