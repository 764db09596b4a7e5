import createError from '@fastify/error';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { observeRain, type RainData } from '../../core/alerts/rainObservation';
import { subscriptionSchema, type SubscriptionStatus } from '../../core/alerts/subscription';
import type { Clock } from '../../core/time/clock';
import { getAlertConditions } from '../alerts/alertConditions';
import type { Database } from '../database/createDatabase';
import type { WeatherSources } from '../feed/weatherFeed';
import { parseRequestInput } from '../http/parseRequestInput';
import type { ServerLimits } from '../limits';
import { authorizeInstall, readSecretHash, UnauthorizedError } from './authorization';
import { findBookmarks, type StoredBookmark } from './bookmarkRepository';
import { createWriteLimitHook } from './createWriteLimitHook';
import { deleteInstall } from './installRepository';
import { saveSubscription } from './saveSubscription';

const SubscriptionNotFoundError = createError(
  'SUBSCRIPTION_NOT_FOUND',
  'No subscription has this installId',
  404,
);

const pathParametersSchema = subscriptionSchema.pick({ installId: true });

interface SubscriptionRoutesOptions {
  database: Database;
  sources: WeatherSources;
  clock: Clock;
  limits: ServerLimits;
}

/** The stored state outlasts a gap in the data, but is not reported as current during one. */
function createStatus(bookmarks: StoredBookmark[], rainData: RainData): SubscriptionStatus {
  return {
    bookmarks: bookmarks.map((bookmark) => {
      const { rainState } = bookmark.alertState;
      const hasUsableData = observeRain(rainData, bookmark, rainState).rainState !== 'unknown';
      return { id: bookmark.id, rainState: hasUsableData ? rainState : 'unknown' };
    }),
  };
}

export async function subscriptionRoutes(
  app: FastifyInstance,
  { database, sources, clock, limits }: SubscriptionRoutesOptions,
): Promise<void> {
  const writeOptions = { onRequest: await createWriteLimitHook(app, limits) };

  function findInstallKey(request: FastifyRequest): Promise<number | undefined> {
    const secretHash = readSecretHash(request);
    const { installId } = parseRequestInput(pathParametersSchema, request.params);
    return authorizeInstall(database, installId, secretHash);
  }

  app.put('/v1/subscription', writeOptions, async (request) => {
    const secretHash = readSecretHash(request);
    const subscription = parseRequestInput(subscriptionSchema, request.body);
    const { rainData } = getAlertConditions(sources, clock.getNowMs());
    const bookmarks = await saveSubscription(database, { subscription, secretHash, rainData });
    if (bookmarks === undefined) {
      throw new UnauthorizedError();
    }
    return createStatus(bookmarks, rainData);
  });

  app.get('/v1/subscription/:installId', async (request) => {
    const key = await findInstallKey(request);
    if (key === undefined) {
      throw new SubscriptionNotFoundError();
    }
    const bookmarks = await findBookmarks(database, { firstKey: key, lastKey: key });
    return createStatus(bookmarks, getAlertConditions(sources, clock.getNowMs()).rainData);
  });

  app.delete('/v1/subscription/:installId', writeOptions, async (request, reply) => {
    const key = await findInstallKey(request);
    if (key !== undefined) {
      await deleteInstall(database, key);
    }
    return reply.code(204).send();
  });
}
