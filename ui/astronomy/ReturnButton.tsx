import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../theme/metrics';
import { GradientFill } from '../components/GradientFill';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTimeCursor } from './TimeCursor';
import { useSelectedDate } from './useSelectedDate';

// Narrower than `Button`, to fit beside the longest title with large text.
const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: 64px;
  padding: 0px ${SPACING.sm}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

/** Leads back to the present from another date or a dragged time. */
export function ReturnButton(): ReactElement | null {
  const { today, isToday, selectDate } = useSelectedDate();
  const { isDragged, setDraggedTimeMs } = useTimeCursor();
  if (isToday && !isDragged) {
    return null;
  }

  function returnToNow(): void {
    setDraggedTimeMs(undefined);
    selectDate(today);
  }

  return (
    <Container aria-label={isToday ? 'Return to now' : 'Return to today'} onPress={returnToNow}>
      <GradientFill gradient="selected" radius={RADII.pill} />
      <Text variant="caption" weight="bold" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {isToday ? 'Now' : 'Today'}
      </Text>
    </Container>
  );
}
