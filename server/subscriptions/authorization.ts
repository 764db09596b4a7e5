import { createHash, timingSafeEqual } from 'node:crypto';
import createError from '@fastify/error';
import type { FastifyRequest } from 'fastify';
import { installSecretSchema } from '../../core/alerts/subscription';
import type { Queryable } from '../database/createDatabase';
import { findInstallCredentials } from './installRepository';

export const UnauthorizedError = createError(
  'UNAUTHORIZED',
  'Expected "Authorization: Bearer <installSecret>" with the secret of this install',
  401,
);

/** Returns the hash of the bearer secret. The secret is 256 random bits, so it needs no salt. */
export function readSecretHash(request: FastifyRequest): Buffer {
  const bearerToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const secret = installSecretSchema.safeParse(bearerToken);
  if (!secret.success) {
    throw new UnauthorizedError();
  }
  return createHash('sha256').update(secret.data, 'hex').digest();
}

/** Resolves to the key of the install, or to undefined when it is not stored. Rejects on a wrong secret. */
export async function authorizeInstall(
  database: Queryable,
  installId: string,
  secretHash: Buffer,
): Promise<number | undefined> {
  const credentials = await findInstallCredentials(database, installId);
  if (credentials !== undefined && !timingSafeEqual(credentials.secretHash, secretHash)) {
    throw new UnauthorizedError();
  }
  return credentials?.key;
}
