import type { ReactElement } from 'react';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { formatShortDate } from '../../../core/time/singaporeTime';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { CardFallback } from '../CardFallback';
import type { DetailCardsProps } from '../DetailScreen';
import { EventLink } from '../EventLink';
import { useAstronomy } from '../useAstronomy';

const EXTREMES = [
  { key: 'earliestSunrise', title: 'Earliest sunrise' },
  { key: 'latestSunrise', title: 'Latest sunrise' },
  { key: 'earliestSunset', title: 'Earliest sunset' },
  { key: 'latestSunset', title: 'Latest sunset' },
] as const;

export function YearExtremesCard({ day, onOpenDate }: DetailCardsProps): ReactElement {
  const { data: astroYear, hasFailed } = useAstronomy('year', day.date);
  if (astroYear === undefined) {
    return (
      <CardFallback
        subject="the year's earliest and latest times"
        hasFailed={hasFailed}
        skeletonHeight={270}
      />
    );
  }
  return (
    <Card>
      <DividedList>
        <CardHeader title={`Through ${astroYear.year}`} />
        {EXTREMES.map(({ key, title }) => (
          <EventLink key={key} timestamp={astroYear[key]} onOpenDate={onOpenDate}>
            <ListRow title={title} subtitle={formatShortDate(Date.parse(astroYear[key]))}>
              <Text variant="value" isTabular>
                {formatEventTime(astroYear[key])}
              </Text>
            </ListRow>
          </EventLink>
        ))}
      </DividedList>
    </Card>
  );
}
