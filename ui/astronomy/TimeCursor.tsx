import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import { selectIsInForeground } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { useSelectedDate } from './useSelectedDate';

interface TimeCursor {
  /** The dragged time, or else now. Undefined on a date other than today until a chart is dragged. */
  timeMs: number | undefined;
  isDragged: boolean;
  setDraggedTimeMs: (timeMs: number | undefined) => void;
}

const TimeCursorContext = createContext<TimeCursor | null>(null);

/** Holds the time that a screen's figures are for. A drag re-renders only the callers of `useTimeCursor`. */
export function TimeCursorProvider({ children }: { children: ReactNode }): ReactElement {
  const { date, isToday, nowMs } = useSelectedDate();
  const [draggedTimeMs, setDraggedTimeMs] = useState<number>();
  const isDragged = draggedTimeMs !== undefined;
  const isInForeground = useAppSelector(selectIsInForeground);
  // A user who returns to the app would take the figures of an old drag for the present ones.
  if (isDragged && (getSingaporeDate(draggedTimeMs) !== date || !isInForeground)) {
    setDraggedTimeMs(undefined);
  }
  const timeMs = draggedTimeMs ?? (isToday ? nowMs : undefined);
  return <TimeCursorContext value={{ timeMs, isDragged, setDraggedTimeMs }}>{children}</TimeCursorContext>;
}

export function useTimeCursor(): TimeCursor {
  const cursor = use(TimeCursorContext);
  if (cursor === null) {
    throw new Error('useTimeCursor requires a TimeCursorProvider');
  }
  return cursor;
}
