import { z } from 'zod';
import { timestampSchema } from '../time/schemas';

export const moonPhaseNameSchema = z.enum([
  'New Moon',
  'Waxing Crescent',
  'First Quarter',
  'Waxing Gibbous',
  'Full Moon',
  'Waning Gibbous',
  'Last Quarter',
  'Waning Crescent',
]);
export type MoonPhaseName = z.infer<typeof moonPhaseNameSchema>;

export const principalPhaseSchema = z.object({
  name: moonPhaseNameSchema.extract(['New Moon', 'First Quarter', 'Full Moon', 'Last Quarter']),
  time: timestampSchema,
});
export type PrincipalPhase = z.infer<typeof principalPhaseSchema>;
