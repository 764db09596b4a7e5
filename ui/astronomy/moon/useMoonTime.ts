import type { AstroDay } from '../../../core/astronomy/astroDay';
import { findMoonViewingTimeMs } from '../../../core/astronomy/moonViewingTime';
import { useTimeCursor } from '../TimeCursor';

/** Returns the time that the moon is shown for: the time cursor, or without one the best time to see it. */
export function useMoonTime(day: AstroDay): { timeMs: number; isNow: boolean } {
  const { timeMs, isDragged } = useTimeCursor();
  return { timeMs: timeMs ?? findMoonViewingTimeMs(day), isNow: timeMs !== undefined && !isDragged };
}
