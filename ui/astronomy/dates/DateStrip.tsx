import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../../theme/metrics';
import { useLayout } from '../../hooks/useLayout';
import { useAstronomy } from '../useAstronomy';
import { useSelectedDate } from '../useSelectedDate';
import { CalendarButton } from './CalendarButton';
import { DateTile, TILE_WIDTH } from './DateTile';
import { useStripDates } from './useStripDates';

const TILE_GAP = 6;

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
  const [viewport, handleViewportLayout] = useLayout();
  const viewportWidth = viewport?.width;
  const selectedCenterX = dates.indexOf(selectedDate) * (TILE_WIDTH + TILE_GAP) + TILE_WIDTH / 2;

  useEffect(() => {
    if (viewportWidth !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - viewportWidth / 2) });
    }
  }, [selectedDate, selectedCenterX, viewportWidth]);

  return (
    <Container>
      <Viewport onLayout={handleViewportLayout}>
        <ScrollView
          ref={scrollRef}
          role="radiogroup"
          aria-label="Date"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: TILE_GAP }}
        >
          {dates.map((date) => (
            <DateTile
              key={date}
              date={date}
              summary={summaries.find((summary) => summary.date === date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={selectDate}
            />
          ))}
        </ScrollView>
      </Viewport>
      <CalendarButton />
    </Container>
  );
}
