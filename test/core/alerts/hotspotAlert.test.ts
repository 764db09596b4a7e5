import { expect, test } from 'vitest';
import { evaluateHotspotAlert, INITIAL_HOTSPOT_ALERT_STATE } from '../../../core/alerts/hotspotAlert';
import type { HotspotCount } from '../../../core/weather/schemas';

function createCount(date: string, count: number): HotspotCount {
  return { date, region: 'Sumatra', count };
}

function evaluateAt(
  time: string,
  hotspots: HotspotCount | undefined,
  { state = INITIAL_HOTSPOT_ALERT_STATE, isQuiet = false } = {},
) {
  return evaluateHotspotAlert({ hotspots, state, nowMs: Date.parse(`${time}+08:00`), isQuiet });
}

test('sends nothing at 120', () => {
  expect(evaluateAt('2027-01-18T18:00', createCount('2027-01-18', 120)).notification).toBeNull();
});

test('sends a push when the count of a date rises from 120 to 121', () => {
  const { state } = evaluateAt('2027-01-18T18:00', createCount('2027-01-18', 120));

  const { notification } = evaluateAt('2027-01-18T18:05', createCount('2027-01-18', 121), { state });

  expect(notification?.title).toBe('Hotspot alert: 121 in Sumatra');
});

test('sends nothing without a count', () => {
  expect(evaluateAt('2027-01-18T18:00', undefined).notification).toBeNull();
});

test("sends yesterday's count", () => {
  const { notification } = evaluateAt('2027-01-18T23:55', createCount('2027-01-17', 200));

  expect(notification?.title).toBe('Hotspot alert: 200 in Sumatra');
});

test('ignores a count dated before yesterday', () => {
  expect(evaluateAt('2027-01-19T00:00', createCount('2027-01-17', 200)).notification).toBeNull();
});

test('does not repeat a count date on the next day', () => {
  const { state } = evaluateAt('2027-01-18T18:00', createCount('2027-01-18', 200));

  expect(evaluateAt('2027-01-19T09:00', createCount('2027-01-18', 250), { state }).notification).toBeNull();
});

test('sends no second count on one Singapore day', () => {
  const { state } = evaluateAt('2027-01-18T07:00', createCount('2027-01-17', 200));

  expect(evaluateAt('2027-01-18T18:00', createCount('2027-01-18', 300), { state }).notification).toBeNull();
});

test('does not send a dropped count on the next day', () => {
  const { state: sentState } = evaluateAt('2027-01-18T07:00', createCount('2027-01-17', 200));
  const { state } = evaluateAt('2027-01-18T18:00', createCount('2027-01-18', 300), { state: sentState });

  expect(evaluateAt('2027-01-19T00:00', createCount('2027-01-18', 300), { state }).notification).toBeNull();
});

test('sends a new count just after Singapore midnight', () => {
  const { state } = evaluateAt('2027-01-18T23:55', createCount('2027-01-17', 200));

  const { notification } = evaluateAt('2027-01-19T00:00', createCount('2027-01-18', 300), { state });

  expect(notification?.title).toBe('Hotspot alert: 300 in Sumatra');
});

test('sends nothing in quiet hours', () => {
  expect(
    evaluateAt('2027-01-18T23:00', createCount('2027-01-18', 200), { isQuiet: true }).notification,
  ).toBeNull();
});

test.each([
  ['it is now dated before yesterday', createCount('2027-01-17', 200)],
  ['the feed has no count', undefined],
  ['the next date has a low count', createCount('2027-01-18', 10)],
])('sends a held count after midnight although %s', (_name, hotspots) => {
  const { state } = evaluateAt('2027-01-18T23:00', createCount('2027-01-17', 200), { isQuiet: true });

  const { notification } = evaluateAt('2027-01-19T07:00', hotspots, { state });

  expect(notification?.body).toBe('200 hotspots detected on 17 Jan. Haze may follow.');
});

test('does not hold a second count of one day', () => {
  const count = createCount('2027-01-18', 300);
  const { state: sentState } = evaluateAt('2027-01-18T07:00', createCount('2027-01-17', 200));
  const { state } = evaluateAt('2027-01-18T23:00', count, { state: sentState, isQuiet: true });

  expect(evaluateAt('2027-01-19T07:00', count, { state }).notification).toBeNull();
});

test('discards a held count that is revised to 120', () => {
  const { state } = evaluateAt('2027-01-18T23:00', createCount('2027-01-18', 200), { isQuiet: true });

  expect(evaluateAt('2027-01-19T07:00', createCount('2027-01-18', 120), { state }).notification).toBeNull();
});
