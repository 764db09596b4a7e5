import { z } from 'zod';
import { timestampSchema } from '../time/schemas';

export const astroYearSchema = z.object({
  year: z.int(),
  earliestSunrise: timestampSchema,
  latestSunrise: timestampSchema,
  earliestSunset: timestampSchema,
  latestSunset: timestampSchema,
});
export type AstroYear = z.infer<typeof astroYearSchema>;
