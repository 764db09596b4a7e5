import { z } from 'zod';
import { timeOfDaySchema } from '../time/schemas';
import { formatTimeOfDay } from '../time/singaporeTime';

export const quietHoursSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema })
  .refine(({ start, end }) => start !== end, 'Choose different start and end times');
export type QuietHours = z.infer<typeof quietHoursSchema>;

/** The interval includes `start`, excludes `end` and may cross midnight. */
export function isWithinQuietHours(quietHours: QuietHours | null, timeMs: number): boolean {
  if (quietHours === null) {
    return false;
  }
  // Zero-padded HH:mm strings sort in time order.
  const timeOfDay = formatTimeOfDay(timeMs);
  const hasStarted = timeOfDay >= quietHours.start;
  const hasEnded = timeOfDay >= quietHours.end;
  const crossesMidnight = quietHours.end < quietHours.start;
  return crossesMidnight ? hasStarted || !hasEnded : hasStarted && !hasEnded;
}
