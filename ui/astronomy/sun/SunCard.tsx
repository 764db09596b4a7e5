import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactElement } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { FeatureCard } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Stat, StatRow } from '../../components/StatRow';
import { CardSummary } from '../CardSummary';
import { DayChart } from '../chart/DayChart';
import { useTimeCursor } from '../TimeCursor';
import { useSelectedDate } from '../useSelectedDate';
import { SkyTint } from './SkyTint';
import { SUN_CHART } from './sunChart';
import { summarizeSunAtTime, summarizeSunDay } from './sunTexts';

function SunAtCursor({ day }: { day: AstroDay }): ReactElement {
  const { today } = useSelectedDate();
  const { timeMs } = useTimeCursor();
  const summary = timeMs === undefined ? summarizeSunDay(day, today) : summarizeSunAtTime(day, timeMs);
  return (
    <>
      <CardSummary {...summary} />
      <DayChart definition={SUN_CHART} day={day} summary={summary} />
    </>
  );
}

export function SunCard({ day, onOpenDetails }: { day: AstroDay; onOpenDetails?: () => void }): ReactElement {
  return (
    <FeatureCard>
      <SkyTint day={day} />
      <CardHeader title="Sun" icon={SunHorizonIcon} onOpenDetails={onOpenDetails} />
      <SunAtCursor day={day} />
      <StatRow>
        <Stat label="Sunrise" value={formatEventTime(day.sunrise)} />
        <Stat label="Solar noon" value={formatEventTime(day.solarNoon)} />
        <Stat label="Sunset" value={formatEventTime(day.sunset)} />
      </StatRow>
    </FeatureCard>
  );
}
