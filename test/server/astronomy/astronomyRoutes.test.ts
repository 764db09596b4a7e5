import { fastify, type LightMyRequestResponse } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { astroDaySchema } from '../../../core/astronomy/astroDay';
import { astroEventsSchema } from '../../../core/astronomy/astroEvents';
import { astroMonthSchema } from '../../../core/astronomy/astroMonth';
import { astroYearSchema } from '../../../core/astronomy/astroYear';
import { listDates } from '../../../core/time/calendar';
import { astronomyRoutes } from '../../../server/astronomy/astronomyRoutes';

function createServer(getNowMs = () => Date.parse('2027-01-18T16:40:00+08:00')) {
  const server = fastify();
  server.register(astronomyRoutes, { clock: { getNowMs } });
  onTestFinished(() => server.close());
  return server;
}

function sendRequest(url: string, headers: Record<string, string> = {}): Promise<LightMyRequestResponse> {
  return createServer().inject({ url, headers });
}

test.each([
  ['/v1/astro?date=2000-01-01', astroDaySchema],
  ['/v1/astro?date=2028-02-29', astroDaySchema],
  ['/v1/astro?date=2100-12-31', astroDaySchema],
  ['/v1/astro/month?month=2000-01', astroMonthSchema],
  ['/v1/astro/month?month=2100-12', astroMonthSchema],
  ['/v1/astro/year?year=2000', astroYearSchema],
  ['/v1/astro/year?year=2100', astroYearSchema],
  ['/v1/astro/events?date=2000-01-01', astroEventsSchema],
  ['/v1/astro/events?date=2027-01-18', astroEventsSchema],
  ['/v1/astro/events?date=2100-12-31', astroEventsSchema],
])('%s matches its schema', async (url, schema) => {
  const body = (await sendRequest(url)).json();

  expect(schema.parse(body)).toEqual(body);
});

test.each([
  ['/v1/astro', { date: '2027-12-31' }, { date: '2028-01-01' }],
  ['/v1/astro?date=', { date: '2027-12-31' }, { date: '2028-01-01' }],
  ['/v1/astro/events', { date: '2027-12-31' }, { date: '2028-01-01' }],
  ['/v1/astro/month', { month: '2027-12' }, { month: '2028-01' }],
  ['/v1/astro/year', { year: 2027 }, { year: 2028 }],
])('the default of %s changes at Singapore midnight', async (url, expectedBefore, expectedAfter) => {
  let nowMs = Date.parse('2027-12-31T23:59:00+08:00');
  const server = createServer(() => nowMs);
  expect((await server.inject(url)).json()).toMatchObject(expectedBefore);

  nowMs = Date.parse('2028-01-01T00:01:00+08:00');

  expect((await server.inject(url)).json()).toMatchObject(expectedAfter);
});

test('gives the same response for a date at 23:59 and at 00:01', async () => {
  const url = '/v1/astro?date=2027-01-18';

  const before = await createServer(() => Date.parse('2027-01-18T23:59:00+08:00')).inject(url);
  const after = await createServer(() => Date.parse('2027-01-19T00:01:00+08:00')).inject(url);

  expect(after.body).toBe(before.body);
});

test('ignores spaces around a date', async () => {
  expect((await sendRequest('/v1/astro?date=%202027-03-01%20')).json().date).toBe('2027-03-01');
});

test.each([
  ['/v1/astro?date=2027-02-30', 'date'],
  ['/v1/astro?date=2100-02-29', 'date'],
  ['/v1/astro?date=2027-13-01', 'date'],
  ['/v1/astro?date=1999-12-31', 'date'],
  ['/v1/astro?date=2101-01-01', 'date'],
  ['/v1/astro?date=tomorrow', 'date'],
  ['/v1/astro?date=2027-01-18&date=2027-01-19', 'date'],
  ['/v1/astro/events?date=2027-04-31', 'date'],
  ['/v1/astro/month?month=2027-13', 'month'],
  ['/v1/astro/month?month=2101-01', 'month'],
  ['/v1/astro/year?year=1999', 'year'],
  ['/v1/astro/year?year=2027.5', 'year'],
])('rejects %s with a 400 that names %s', async (url, field) => {
  const response = await sendRequest(url);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(`${field}: `);
});

test('gives a date the same values in its month as in its day', async () => {
  const month = (await sendRequest('/v1/astro/month?month=2027-01')).json();
  const day = (await sendRequest('/v1/astro?date=2027-01-31')).json();

  expect(day).toMatchObject(month.days[30]);
});

test('answers 304 to a matching ETag', async () => {
  const { headers } = await sendRequest('/v1/astro');

  const response = await sendRequest('/v1/astro', { 'if-none-match': String(headers.etag) });

  expect(response.statusCode).toBe(304);
});

test('fits 8 days, two months, the year and the events in 30 KB of gzip', async () => {
  const urls = [
    ...listDates('2027-01-28', 8).map((date) => `/v1/astro?date=${date}`),
    '/v1/astro/month?month=2027-01',
    '/v1/astro/month?month=2027-02',
    '/v1/astro/year?year=2027',
    '/v1/astro/events?date=2027-01-28',
  ];

  const responses = await Promise.all(urls.map((url) => sendRequest(url, { 'accept-encoding': 'gzip' })));

  expect(Buffer.concat(responses.map(({ rawPayload }) => rawPayload)).length).toBeLessThan(30_000);
});
