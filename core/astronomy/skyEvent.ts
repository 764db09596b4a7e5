import { z } from 'zod';
import { timestampSchema } from '../time/schemas';
import { periodSchema } from './astroDay';

/** Every field describes only the part of the eclipse that is above Singapore's horizon. */
const eclipseSchema = z.object({
  type: z.enum(['solarEclipse', 'lunarEclipse']),
  kind: z.enum(['penumbral', 'partial', 'annular', 'total']),
  /** The greatest visible eclipse. */
  time: timestampSchema,
  /** For a partial or total lunar eclipse, this excludes the faint penumbral phase. */
  visiblePeriod: periodSchema,
  /** The total or annular phase. */
  centralPeriod: periodSchema.nullable(),
  /** The fraction of the disc's area that the moon or the earth's umbra covers at `time`. */
  obscuration: z.number().min(0).max(1),
  isInProgressAtRise: z.boolean(),
  isInProgressAtSet: z.boolean(),
});
export type Eclipse = z.infer<typeof eclipseSchema>;

const seasonalEventSchema = z.object({
  type: z.enum(['marchEquinox', 'juneSolstice', 'septemberEquinox', 'decemberSolstice', 'zeroShadowDay']),
  time: timestampSchema,
});
export type SeasonalEvent = z.infer<typeof seasonalEventSchema>;

export const skyEventSchema = z.discriminatedUnion('type', [eclipseSchema, seasonalEventSchema]);
export type SkyEvent = z.infer<typeof skyEventSchema>;

export function isEclipse(event: SkyEvent): event is Eclipse {
  return event.type === 'solarEclipse' || event.type === 'lunarEclipse';
}
