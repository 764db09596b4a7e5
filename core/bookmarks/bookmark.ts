import { z } from 'zod';
import { coordinateSchema } from '../geography/coordinate';
import { timestampSchema } from '../time/schemas';

export const MAX_BOOKMARK_COUNT = 20;
export const MAX_NAME_LENGTH = 40;
export const BOOKMARK_LIMIT_MESSAGE = `Limit of ${MAX_BOOKMARK_COUNT} places reached`;

const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}]/u;
// U+2800 is the blank Braille cell.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The messages are shown beside the name field. */
export const bookmarkNameSchema = z
  .string()
  .trim()
  .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), 'Enter a name for this place')
  .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`)
  .refine((name) => !CONTROL_CHARACTER_PATTERN.test(name), 'Remove tabs and line breaks from the name');

export const rainStateSchema = z.enum(['dry', 'raining', 'unknown']);
export type RainState = z.infer<typeof rainStateSchema>;

export const bookmarkSchema = z.object({
  id: z.uuid(),
  name: bookmarkNameSchema,
  ...coordinateSchema.shape,
  rainAlert: z.boolean(),
  createdAt: timestampSchema,
  lastRainState: rainStateSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
