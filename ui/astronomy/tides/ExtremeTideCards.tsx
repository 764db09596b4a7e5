import type { ReactElement } from 'react';
import { formatTideHeight, VERY_HIGH_TIDE_METERS, VERY_LOW_TIDE_METERS } from '../../../core/astronomy/tide';
import { CardFallback } from '../CardFallback';
import type { DateLinkProps } from '../DetailScreen';
import { useUpcomingEvents } from '../useUpcomingEvents';
import { TideListCard } from './TideListCard';

export function ExtremeTideCards({ onOpenDate }: DateLinkProps): ReactElement {
  const { data: events, hasFailed } = useUpcomingEvents();
  if (events === undefined) {
    return (
      <CardFallback subject="the very low and very high tides" hasFailed={hasFailed} skeletonHeight={696} />
    );
  }
  return (
    <>
      <TideListCard
        title="Next very low tides"
        note={`${formatTideHeight(VERY_LOW_TIDE_METERS)} or less, low enough for a shore walk`}
        tides={events.veryLowTides}
        onOpenDate={onOpenDate}
      />
      <TideListCard
        title="Next very high tides"
        note={`${formatTideHeight(VERY_HIGH_TIDE_METERS)} or more, when coastal paths may flood`}
        tides={events.veryHighTides}
        onOpenDate={onOpenDate}
      />
    </>
  );
}
