import type { ReactElement } from 'react';
import { type DetailCardsProps, DetailScreen } from '../DetailScreen';
import { CompassCard } from './CompassCard';
import { DayLengthCard } from './DayLengthCard';
import { LightCard } from './LightCard';
import { SunCard } from './SunCard';
import { YearExtremesCard } from './YearExtremesCard';

function SunCards({ day, onOpenDate }: DetailCardsProps): ReactElement {
  return (
    <>
      <SunCard day={day} />
      <DayLengthCard day={day} />
      <LightCard day={day} />
      <CompassCard day={day} />
      <YearExtremesCard day={day} onOpenDate={onOpenDate} />
    </>
  );
}

export function SunScreen(): ReactElement {
  return <DetailScreen title="Sun" skeletonHeights={[354, 129, 314]} Cards={SunCards} />;
}
