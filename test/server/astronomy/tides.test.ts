import { expect, test } from 'vitest';
import { TIDE_ATTRIBUTION } from '../../../core/astronomy/credits';
import { listDates } from '../../../core/time/calendar';
import { MINUTE_MS } from '../../../core/time/durations';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';
import { getDateInterval } from '../../../server/astronomy/interval';
import { listExtendedTides, listTides } from '../../../server/astronomy/tides';
import tideTable from '../../../server/astronomy/tideTable.json';

test.each([
  { index: 0, type: 'high', timeOfDay: '01:00', height: 2.8 },
  { index: 1, type: 'low', timeOfDay: '05:54', height: 1.7 },
  { index: 2, type: 'high', timeOfDay: '11:28', height: 3.0 },
  { index: 3, type: 'low', timeOfDay: '18:07', height: 0.4 },
])('is within 26 minutes and 0.13 m of the published $type at $timeOfDay on 2025-01-01', (expected) => {
  const tide = listTides(getDateInterval('2025-01-01'))[expected.index];
  const errorMs = Date.parse(tide.time) - Date.parse(`2025-01-01T${expected.timeOfDay}:00+08:00`);

  expect(tide.type).toBe(expected.type);
  expect(Math.abs(errorMs)).toBeLessThanOrEqual(26 * MINUTE_MS);
  expect(Math.abs(tide.height - expected.height)).toBeLessThanOrEqual(0.13);
});

test.each(['2024-12-31', '2037-01-01'])('has no tides on %s, outside the table', (date) => {
  expect(computeAstroDay(date)).toMatchObject({ tides: [], extendedTides: [], tideCycle: null });
});

test('has an extreme before the first date of the table', () => {
  expect(listExtendedTides('2025-01-01')[0]?.time).toContain('2024-12-31');
});

test('has five extremes after the last date of the table', () => {
  expect(listExtendedTides('2036-12-31').filter(({ time }) => time.startsWith('2037'))).toHaveLength(5);
});

test('has 2 to 4 extremes on every date of the table', () => {
  const tideCounts = listDates('2025-01-01', 4383).map((date) => listTides(getDateInterval(date)).length);

  expect(new Set(tideCounts)).toEqual(new Set([2, 3, 4]));
});

test('keeps the sign of a height below chart datum', () => {
  expect(listTides(getDateInterval('2025-04-30'))).toContainEqual({
    time: '2025-04-30T06:39:00+08:00',
    height: -0.1,
    type: 'low',
  });
});

test.each([
  ['2027-01-17', 'neap'],
  ['2027-01-21', 'neapToSpring'],
  ['2027-01-24', 'spring'],
  ['2027-01-28', 'springToNeap'],
])('classifies %s as %s', (date, expectedCycle) => {
  expect(computeAstroDay(date).tideCycle).toBe(expectedCycle);
});

test("credits the tide data with the table's own attribution", () => {
  expect(TIDE_ATTRIBUTION).toBe(tideTable.attribution);
});
