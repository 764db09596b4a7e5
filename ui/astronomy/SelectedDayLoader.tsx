import type { ReactNode } from 'react';
import type { AstroDay } from '../../core/astronomy/astroDay';
import { NoDataState } from '../weather/NoDataState';
import { formatDateLabel } from './astronomyTexts';
import { CardSkeleton } from './CardSkeleton';
import { useAstronomy } from './useAstronomy';
import { useSelectedDate } from './useSelectedDate';

interface SelectedDayLoaderProps {
  /** The heights of the cards that `children` renders. */
  skeletonHeights: readonly number[];
  children: (day: AstroDay) => ReactNode;
}

/** Renders `children` for the selected date, or that date's loading or offline state. */
export function SelectedDayLoader({ skeletonHeights, children }: SelectedDayLoaderProps): ReactNode {
  const { date, today } = useSelectedDate();
  const { data: day, hasFailed } = useAstronomy('day', date);
  if (day !== undefined) {
    return children(day);
  }
  if (hasFailed) {
    return <NoDataState subject={`the sun, moon and tides for ${formatDateLabel(date, today)}`} />;
  }
  return skeletonHeights.map((height, index) => <CardSkeleton key={index} height={height} />);
}
