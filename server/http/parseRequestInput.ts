import createError from '@fastify/error';
import type { z } from 'zod';
import { formatValidationError } from '../formatValidationError';

const InvalidInputError = createError<[string]>('INVALID_INPUT', '%s', 400);

/** Returns the parsed `input`, or throws an error that Fastify sends as a 400 naming each invalid field. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new InvalidInputError(formatValidationError(result.error));
  }
  return result.data;
}
