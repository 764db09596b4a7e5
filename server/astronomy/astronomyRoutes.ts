import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { getMonth, getYear } from '../../core/time/calendar';
import type { Clock } from '../../core/time/clock';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import { parseRequestInput } from '../http/parseRequestInput';
import { type PreparedResponse, prepareJsonResponse, sendPreparedResponse } from '../http/preparedResponse';
import { computeAstroDay } from './computeAstroDay';
import { computeAstroEvents } from './computeAstroEvents';
import { computeAstroMonth } from './computeAstroMonth';
import { computeAstroYear } from './computeAstroYear';
import { dateQuerySchema, monthQuerySchema, yearQuerySchema } from './querySchemas';

// The largest response, a month, takes about 16 KB.
const MAX_CACHED_RESPONSE_COUNT = 1000;

export async function astronomyRoutes(app: FastifyInstance, { clock }: { clock: Clock }): Promise<void> {
  const cache = new LRUCache<string, PreparedResponse>({ max: MAX_CACHED_RESPONSE_COUNT });

  function getCachedResponse(key: string, computeBody: () => unknown): PreparedResponse {
    const response = cache.get(key) ?? prepareJsonResponse(computeBody());
    cache.set(key, response);
    return response;
  }

  function getCurrentDate(): string {
    return getSingaporeDate(clock.getNowMs());
  }

  function getDayResponse(date: string): PreparedResponse {
    return getCachedResponse(`day:${date}`, () => computeAstroDay(date));
  }

  // A process's first computation is several times slower than the rest, so it runs at start-up.
  getDayResponse(getCurrentDate());

  app.get('/v1/astro', (request, reply) => {
    const { date = getCurrentDate() } = parseRequestInput(dateQuerySchema, request.query);
    return sendPreparedResponse(request, reply, getDayResponse(date));
  });

  app.get('/v1/astro/month', (request, reply) => {
    const { month = getMonth(getCurrentDate()) } = parseRequestInput(monthQuerySchema, request.query);
    const response = getCachedResponse(`month:${month}`, () => computeAstroMonth(month));
    return sendPreparedResponse(request, reply, response);
  });

  app.get('/v1/astro/year', (request, reply) => {
    const { year = getYear(getCurrentDate()) } = parseRequestInput(yearQuerySchema, request.query);
    const response = getCachedResponse(`year:${year}`, () => computeAstroYear(year));
    return sendPreparedResponse(request, reply, response);
  });

  app.get('/v1/astro/events', (request, reply) => {
    const { date = getCurrentDate() } = parseRequestInput(dateQuerySchema, request.query);
    const response = getCachedResponse(`events:${date}`, () => computeAstroEvents(date));
    return sendPreparedResponse(request, reply, response);
  });
}
