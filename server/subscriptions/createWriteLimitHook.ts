import createError from '@fastify/error';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import { MINUTE_MS } from '../../core/time/durations';
import type { ServerLimits } from '../limits';
import { readSecretHash } from './authorization';

const TooManyWritesError = createError<[number]>('TOO_MANY_WRITES', 'Exceeded %d writes a minute', 429);

export async function createWriteLimitHook(
  app: FastifyInstance,
  limits: ServerLimits,
): Promise<onRequestAsyncHookHandler> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  // The install limit is first, so that one phone cannot use up the limit of a shared address.
  const limiters = [
    app.createRateLimit({
      max: limits.writesPerMinutePerInstall,
      keyGenerator: (request) => readSecretHash(request).toString('hex'),
    }),
    app.createRateLimit({ max: limits.writesPerMinutePerAddress }),
  ];

  return async (request, reply) => {
    for (const countRequest of limiters) {
      const usage = await countRequest(request);
      if (!usage.isAllowed && usage.isExceeded) {
        reply.header('retry-after', usage.ttlInSeconds);
        throw new TooManyWritesError(usage.max);
      }
    }
  };
}
