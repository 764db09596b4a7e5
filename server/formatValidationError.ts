import type { z } from 'zod';

/** Returns "bookmarks.0.name: Enter a name for this place". It never includes an input value. */
export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length === 0 ? message : `${path.join('.')}: ${message}`))
    .join('; ');
}
