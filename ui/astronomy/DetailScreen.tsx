import { type ComponentType, type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { AstroDay } from '../../core/astronomy/astroDay';
import { ScreenScrollView } from '../components/Screen';
import { AstronomyScreen } from './AstronomyScreen';
import { DateStrip } from './dates/DateStrip';
import { SelectedDayLoader } from './SelectedDayLoader';
import { useSelectedDate } from './useSelectedDate';

export interface DateLinkProps {
  /** Selects `date` and scrolls up to its chart. */
  onOpenDate: (date: string) => void;
}

export interface DetailCardsProps extends DateLinkProps {
  day: AstroDay;
}

interface DetailScreenProps {
  title: string;
  skeletonHeights: readonly number[];
  Cards: ComponentType<DetailCardsProps>;
}

/** The layout of Sun, Moon, Tides and Night sky: the date strip above the selected date's cards. */
export function DetailScreen({ title, skeletonHeights, Cards }: DetailScreenProps): ReactElement {
  const { selectDate } = useSelectedDate();
  const scrollRef = useRef<ScrollView>(null);

  function openDate(date: string): void {
    selectDate(date);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <AstronomyScreen title={title}>
      <DateStrip />
      <ScreenScrollView ref={scrollRef}>
        <SelectedDayLoader skeletonHeights={skeletonHeights}>
          {(day) => <Cards day={day} onOpenDate={openDate} />}
        </SelectedDayLoader>
      </ScreenScrollView>
    </AstronomyScreen>
  );
}
