import { z } from 'zod';
import type { QuietHours } from '../alerts/quietHours';
import { timeOfDaySchema } from '../time/schemas';
import { layerKeySchema } from '../weather/schemas';

export const settingsSchema = z.object({
  psiAlert: z.boolean(),
  hotspotAlert: z.boolean(),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  tts: z.boolean(),
  marquee: z.boolean(),
  defaultLayer: layerKeySchema,
  followGps: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  psiAlert: false,
  hotspotAlert: false,
  quietStart: null,
  quietEnd: null,
  tts: true,
  marquee: true,
  defaultLayer: 'temperature',
  followGps: false,
};

export function getQuietHours({ quietStart, quietEnd }: Settings): QuietHours | null {
  return quietStart === null || quietEnd === null ? null : { start: quietStart, end: quietEnd };
}
