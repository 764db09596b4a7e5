import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { roundEventTimeMs } from '../../../core/astronomy/eventTime';
import { floorToInterval, HOUR_MS } from '../../../core/time/durations';
import type { HapticsService } from '../../../platform/device';
import { useServices } from '../../../platform/ServicesContext';
import { useTimeCursor } from '../TimeCursor';
import type { ChartDefinition } from './chartDefinition';
import { snapDraggedTime } from './snapTime';

/** A touch belongs to the chart or to the scroll view, by the axis on which it first moves this far. */
const DRAG_THRESHOLD = 8;

interface DragOptions {
  definition: ChartDefinition;
  day: AstroDay;
  width: number;
  haptics: HapticsService;
  onTimeChange: (timeMs: number) => void;
}

function createDragGesture({ definition, day, width, haptics, onTimeChange }: DragOptions): PanGesture {
  const eventTimesMs = definition.listEvents(day).map(roundEventTimeMs);
  let previousTimeMs = 0;

  function handleDrag({ x }: { x: number }): void {
    const timeMs = snapDraggedTime(day.date, x / width, eventTimesMs);
    if (timeMs !== previousTimeMs && eventTimesMs.includes(timeMs)) {
      haptics.playEffect('impact');
    } else if (floorToInterval(timeMs, HOUR_MS) !== floorToInterval(previousTimeMs, HOUR_MS)) {
      haptics.playEffect('selection');
    }
    previousTimeMs = timeMs;
    onTimeChange(timeMs);
  }

  return Gesture.Pan()
    .withTestId(definition.label)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(handleDrag)
    .onUpdate(handleDrag);
}

/** Returns the gesture that moves the time cursor, with a haptic tick at each hour and an impact at each event. */
export function useChartDrag(definition: ChartDefinition, day: AstroDay, width: number): PanGesture {
  const { haptics } = useServices();
  const { setDraggedTimeMs } = useTimeCursor();
  return useMemo(
    () => createDragGesture({ definition, day, width, haptics, onTimeChange: setDraggedTimeMs }),
    [definition, day, width, haptics, setDraggedTimeMs],
  );
}
