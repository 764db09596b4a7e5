import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { MISSING_VALUE_TEXT } from '../../../core/weather/formatValues';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch } from '../../../state/hooks';
import { frameScrubbed } from '../../../state/radar/radarPlaybackSlice';
import type { RadarSlot, StoredRadarFrame } from '../../../state/radar/radarSlots';
import { RADII, SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';

const DRAG_THRESHOLD = 6;

interface RadarTimelineProps {
  slots: RadarSlot[];
  displayedFrame: StoredRadarFrame;
}

const Slot = styled(Touchable)`
  flex: 1;
  justify-content: center;
  gap: ${SPACING.xs}px;
  padding: 0px ${SPACING.xxs}px;
`;

const Bar = styled.View`
  height: 5px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.textAccent};
`;

function getBarOpacity({ frame }: RadarSlot, displayedFrame: StoredRadarFrame): number {
  if (frame === displayedFrame) {
    return 1;
  }
  return frame !== undefined && frame.timeMs < displayedFrame.timeMs ? 0.35 : 0.12;
}

/** One segment a frame. Tap one, or drag along them, to stop on that frame. */
export function RadarTimeline({ slots, displayedFrame }: RadarTimelineProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [layout, handleLayout] = useLayout();

  function showFrame(frame: StoredRadarFrame): void {
    const isNewest = frame === slots.at(-1)?.frame;
    dispatch(frameScrubbed(isNewest ? null : frame.timeMs));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const frame = layout && slots[Math.floor((x / layout.width) * slots.length)]?.frame;
      if (frame !== undefined && frame !== displayedFrame) {
        haptics.playEffect('selection');
        showFrame(frame);
      }
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        role="radiogroup"
        aria-label="Radar time"
        onLayout={handleLayout}
        style={{ flexDirection: 'row' }}
      >
        {slots.map((slot) => {
          const { frame } = slot;
          const isDisplayed = frame === displayedFrame;
          return (
            <Slot
              key={slot.timeMs}
              role="radio"
              aria-label={formatTimeOfDay(slot.timeMs)}
              aria-checked={isDisplayed}
              disabled={frame === undefined}
              onPress={() => frame && showFrame(frame)}
            >
              <Bar style={{ opacity: getBarOpacity(slot, displayedFrame) }} />
              <Text
                variant="micro"
                weight={isDisplayed ? 'bold' : 'regular'}
                color={isDisplayed ? 'textHeading' : 'textSecondary'}
                align="center"
                isTabular
              >
                {frame === undefined ? MISSING_VALUE_TEXT : formatTimeOfDay(frame.timeMs)}
              </Text>
            </Slot>
          );
        })}
      </View>
    </GestureDetector>
  );
}
