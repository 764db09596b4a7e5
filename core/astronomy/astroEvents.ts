import { z } from 'zod';
import { dateSchema } from '../time/schemas';
import { isUpcoming } from './eventTime';
import { principalPhaseSchema } from './moonPhase';
import { isEclipse, type SkyEvent, skyEventSchema } from './skyEvent';
import { tideSchema } from './tide';

const UPCOMING_PHASE_COUNT = 4;

const veryLowTideSchema = tideSchema.extend({
  /** True between sunrise and sunset. */
  isDaylight: z.boolean(),
});
export type VeryLowTide = z.infer<typeof veryLowTideSchema>;

/** Each list starts at 00:00 on `date` and is in time order. */
export const astroEventsSchema = z.object({
  date: dateSchema,
  principalPhases: z.array(principalPhaseSchema),
  veryLowTides: z.array(veryLowTideSchema),
  veryHighTides: z.array(tideSchema),
  skyEvents: z.array(skyEventSchema),
});
export type AstroEvents = z.infer<typeof astroEventsSchema>;
export type UpcomingEvents = Omit<AstroEvents, 'date'>;

function getEndTimestamp(event: SkyEvent): string {
  return isEclipse(event) ? event.visiblePeriod.end : event.time;
}

/** Returns the events that are not over at `timeMs`, which can be on `events.date` or the 7 dates after it. */
export function getUpcomingEvents(events: AstroEvents, timeMs: number): UpcomingEvents {
  return {
    principalPhases: events.principalPhases
      .filter(({ time }) => isUpcoming(time, timeMs))
      .slice(0, UPCOMING_PHASE_COUNT),
    veryLowTides: events.veryLowTides.filter(({ time }) => isUpcoming(time, timeMs)),
    veryHighTides: events.veryHighTides.filter(({ time }) => isUpcoming(time, timeMs)),
    skyEvents: events.skyEvents.filter((event) => isUpcoming(getEndTimestamp(event), timeMs)),
  };
}
