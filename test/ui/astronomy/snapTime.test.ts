import { expect, test } from 'vitest';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import { snapDraggedTime } from '../../../ui/astronomy/chart/snapTime';

const SUNSET_MS = Date.parse('2027-01-18T19:17:00+08:00');

test.each([
  ['rounds to 5 minutes', 0.502, '12:05'],
  ['snaps to an event 5 minutes away', 0.8, '19:17'],
  ['ignores an event 19 minutes away', 0.79, '19:00'],
  ['stops at 00:00 left of the chart', -0.2, '00:00'],
  ['stops at 23:59 right of the chart', 1.2, '23:59'],
])('%s', (_name, widthFraction, expectedTime) => {
  expect(formatTimestamp(snapDraggedTime('2027-01-18', widthFraction, [SUNSET_MS]))).toBe(
    `2027-01-18T${expectedTime}:00+08:00`,
  );
});
