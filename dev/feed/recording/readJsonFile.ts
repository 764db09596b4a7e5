import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { formatValidationError } from '../../../server/formatValidationError';

function parseJsonFile(filePath: string): unknown {
  try {
    // TextDecoder removes the byte order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (cause) {
    throw new Error(`Cannot read "${filePath}" as JSON (${cause})`, { cause });
  }
}

/** Throws an error that names `filePath`, and the invalid field if there is one. */
export function readJsonFile<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(parseJsonFile(filePath));
  if (!result.success) {
    throw new Error(`Invalid content in "${filePath}": ${formatValidationError(result.error)}`);
  }
  return result.data;
}
