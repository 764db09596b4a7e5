import { expect, test } from 'vitest';
import { findMoonViewingTimeMs } from '../../../core/astronomy/moonViewingTime';
import { formatTimestamp } from '../../../core/time/singaporeTime';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';

test.each([
  ['a young crescent just after sunset', '2027-01-11', '19:30'],
  ['an old crescent just before sunrise', '2027-02-03', '07:00'],
  ['a gibbous moon near its transit', '2027-01-18', '21:00'],
])('shows %s', (_name, date, expectedTime) => {
  expect(formatTimestamp(findMoonViewingTimeMs(computeAstroDay(date)))).toBe(
    `${date}T${expectedTime}:00+08:00`,
  );
});
