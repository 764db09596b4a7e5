import { z } from 'zod';
import { astroDaySummarySchema } from './astroDay';

/** A calendar month: "2027-01". */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM');

export const astroMonthSchema = z.object({ month: monthSchema, days: z.array(astroDaySummarySchema) });
export type AstroMonth = z.infer<typeof astroMonthSchema>;
