import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../../theme/metrics';
import { useLayout } from '../../hooks/useLayout';
import { useAstronomy } from '../useAstronomy';
import { useSelectedDate } from '../useSelectedDate';
import { CalendarButton } from './CalendarButton';
import { DateTile } from './DateTile';
import { getStripLayout, TILE_GAP } from './stripLayout';
import { useStripDates } from './useStripDates';

const Container = styled.View`
  flex-direction: row;
  gap: ${TILE_GAP}px;
  padding: ${SPACING.xs}px ${SPACING.lg}px ${SPACING.sm}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${RADII.callout}px;
`;

/** A scrolling row of dates with their moon phases, and the button that opens the calendar. */
export function DateStrip(): ReactElement {
  const { date: selectedDate, today, selectDate } = useSelectedDate();
  const dates = useStripDates(selectedDate, today);
  const firstMonth = useAstronomy('month', dates[0] ?? selectedDate);
  const lastMonth = useAstronomy('month', dates.at(-1) ?? selectedDate);
  const summaries = [firstMonth, lastMonth].flatMap(({ data }) => data?.days ?? []);

  const scrollRef = useRef<ScrollView>(null);
  const windowSize = useWindowDimensions();
  const [layout, handleLayout] = useLayout();
  const { tileWidth, visibleDateCount } = getStripLayout((layout ?? windowSize).width - 2 * SPACING.lg);
  const firstVisibleIndex = Math.max(0, dates.indexOf(selectedDate) - Math.floor(visibleDateCount / 2));
  const scrollX = layout && firstVisibleIndex * (tileWidth + TILE_GAP);

  useEffect(() => {
    if (scrollX !== undefined) {
      scrollRef.current?.scrollTo({ x: scrollX });
    }
  }, [selectedDate, scrollX]);

  return (
    <Container onLayout={handleLayout}>
      <Viewport>
        <ScrollView
          ref={scrollRef}
          role="radiogroup"
          aria-label="Date"
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={tileWidth + TILE_GAP}
          contentContainerStyle={{ gap: TILE_GAP }}
        >
          {dates.map((date) => (
            <DateTile
              key={date}
              date={date}
              summary={summaries.find((summary) => summary.date === date)}
              width={tileWidth}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={selectDate}
            />
          ))}
        </ScrollView>
      </Viewport>
      <CalendarButton width={tileWidth} />
    </Container>
  );
}
