import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import type { ReactElement } from 'react';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { formatEventTime, getEventDate } from '../../../core/astronomy/eventTime';
import { listVisiblePlanets } from '../../../core/astronomy/planet';
import { formatDate } from '../../../core/time/singaporeTime';
import { FeatureCard } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Stat, StatRow } from '../../components/StatRow';
import { formatDateLabel } from '../astronomyTexts';
import { CardSummary } from '../CardSummary';
import { useSelectedDate } from '../useSelectedDate';
import { NightTimeline } from './NightTimeline';
import { formatPlanetCount } from './planetTexts';

/** The night that starts on `day`. */
export function NightCard({ day }: { day: AstroDay }): ReactElement {
  const { today, isToday } = useSelectedDate();
  const planetCountText = formatPlanetCount(listVisiblePlanets(day.planets).length);
  return (
    <FeatureCard>
      <CardHeader title="With the naked eye" icon={PlanetIcon} />
      <CardSummary
        headline={`${planetCountText} ${isToday ? 'tonight' : 'to see'}`}
        detail={`Night of ${formatDateLabel(day.date, today)}`}
      />
      <NightTimeline day={day} />
      <StatRow>
        <Stat label="Sunset" value={formatEventTime(day.sunset)} />
        <Stat label="Fully dark" value={formatEventTime(day.astronomicalDusk)} />
        <Stat
          label={`${formatDate(getEventDate(day.nextSunrise), 'ddd')} sunrise`}
          value={formatEventTime(day.nextSunrise)}
        />
      </StatRow>
    </FeatureCard>
  );
}
