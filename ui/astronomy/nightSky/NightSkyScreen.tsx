import type { ReactElement } from 'react';
import { type DetailCardsProps, DetailScreen } from '../DetailScreen';
import { NightCard } from './NightCard';
import { PlanetCard } from './PlanetCard';
import { SelectedDateEvents } from './SelectedDateEvents';
import { SkyEventsCard } from './SkyEventsCard';

function NightSkyCards({ day, onOpenDate }: DetailCardsProps): ReactElement {
  return (
    <>
      <SelectedDateEvents />
      <NightCard day={day} />
      {day.planets.map((planet) => (
        <PlanetCard key={planet.name} planet={planet} />
      ))}
      <SkyEventsCard onOpenDate={onOpenDate} />
    </>
  );
}

export function NightSkyScreen(): ReactElement {
  return <DetailScreen title="Night sky" skeletonHeights={[394, 148, 148]} Cards={NightSkyCards} />;
}
