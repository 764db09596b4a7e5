import type { ReactElement } from 'react';
import { getMonth } from '../../../core/time/calendar';
import { Card } from '../../components/Card';
import { Calendar } from '../dates/Calendar';
import { type DetailCardsProps, DetailScreen } from '../DetailScreen';
import { MoonDetailCard } from './MoonDetailCard';
import { NextPhasesCard } from './NextPhasesCard';

function MoonCards({ day, onOpenDate }: DetailCardsProps): ReactElement {
  return (
    <>
      <MoonDetailCard day={day} />
      <Card>
        <Calendar key={getMonth(day.date)} onSelect={onOpenDate} />
      </Card>
      <NextPhasesCard onOpenDate={onOpenDate} />
    </>
  );
}

export function MoonScreen(): ReactElement {
  return <DetailScreen title="Moon" skeletonHeights={[607, 346]} Cards={MoonCards} />;
}
