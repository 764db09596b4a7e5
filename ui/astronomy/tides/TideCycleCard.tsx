import type { ReactElement } from 'react';
import type { AstroDaySummary } from '../../../core/astronomy/astroDay';
import { TIDE_CYCLE_DAY_COUNT } from '../../../core/astronomy/astronomyResource';
import type { TideCycle } from '../../../core/astronomy/tide';
import { formatShortDate, getStartOfDayMs } from '../../../core/time/singaporeTime';
import { MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Column } from '../../components/Flex';
import { Stat, StatRow } from '../../components/StatRow';
import { CardFallback } from '../CardFallback';
import { CardSummary } from '../CardSummary';
import { useDaySummaries } from '../useDaySummaries';
import { TideRangeBars } from './TideRangeBars';
import { TIDE_CYCLE_SUMMARIES } from './tideTexts';

/** Returns the next date, after the first of `days`, on which `stage` begins. */
function formatNextStart(days: AstroDaySummary[], stage: TideCycle): string {
  const firstDay = days.find(
    (day, index) => index > 0 && day.tideCycle === stage && days[index - 1]?.tideCycle !== stage,
  );
  return firstDay === undefined ? MISSING_VALUE_TEXT : formatShortDate(getStartOfDayMs(firstDay.date));
}

export function TideCycleCard({ date, tideCycle }: { date: string; tideCycle: TideCycle }): ReactElement {
  const { data: days, hasFailed } = useDaySummaries(date, TIDE_CYCLE_DAY_COUNT);
  if (days === undefined) {
    return <CardFallback subject="the spring and neap tides" hasFailed={hasFailed} skeletonHeight={319} />;
  }
  return (
    <Card>
      <CardHeader title="Springs and neaps" />
      <CardSummary {...TIDE_CYCLE_SUMMARIES[tideCycle]} />
      <Column $padding="lg">
        <TideRangeBars days={days} />
      </Column>
      <StatRow>
        <Stat label="Next spring tide" value={formatNextStart(days, 'spring')} />
        <Stat label="Next neap tide" value={formatNextStart(days, 'neap')} />
      </StatRow>
    </Card>
  );
}
