import { expect, test } from 'vitest';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';
import { formatDateLabel, formatDuration } from '../../../ui/astronomy/astronomyTexts';
import { describeNextFullOrNewMoon } from '../../../ui/astronomy/moon/moonTexts';
import { describeDayLengthChange, summarizeSunAtTime } from '../../../ui/astronomy/sun/sunTexts';
import { summarizeTideAtTime } from '../../../ui/astronomy/tides/tideTexts';

const TODAY = '2027-01-18';
const day = computeAstroDay(TODAY);

function parseTimeMs(time: string) {
  return Date.parse(`${TODAY}T${time}:00+08:00`);
}

test.each([
  [36, '36 min'],
  [120, '2 h'],
  [156, '2 h 36 min'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('adds the year to a date in another year', () => {
  expect(formatDateLabel('2028-07-22', TODAY)).toBe('Sat 22 Jul 2028');
});

test.each([
  ['07:12', 'Sunrise in 1 min'],
  ['07:13', 'Sunrise'],
  ['07:14', 'Sunset in 12 h 3 min'],
  ['23:59', 'Sunrise in 7 h 15 min'],
])('the sun headline at %s is "%s"', (time, expectedHeadline) => {
  expect(summarizeSunAtTime(day, parseTimeMs(time)).headline).toBe(expectedHeadline);
});

test('gives the depth of the sun during twilight', () => {
  expect(summarizeSunAtTime(day, parseTimeMs('19:39')).detail).toBe('Nautical twilight · 6° below');
});

test.each([
  [2, '2 s longer than the day before'],
  [-3, '3 s shorter than the day before'],
  [0, 'Same as the day before'],
])('describes a day length change of %i s', (changeSeconds, expectedText) => {
  expect(describeDayLengthChange(changeSeconds)).toBe(expectedText);
});

test.each([
  ['13:08', '1.0 m and falling'],
  ['13:09', '1.0 m at low tide'],
  ['13:10', '1.0 m and rising'],
])('the tide headline at %s is "%s"', (time, expectedHeadline) => {
  expect(summarizeTideAtTime(day, parseTimeMs(time)).headline).toBe(expectedHeadline);
});

test.each([
  ['2027-01-21', 'Full moon on Fri 22 Jan'],
  ['2027-01-22', 'Full moon at 20:18'],
  ['2027-01-23', 'New moon on Sat 6 Feb'],
])('on %s announces "%s"', (date, expectedText) => {
  expect(describeNextFullOrNewMoon(computeAstroDay(date), TODAY)).toBe(expectedText);
});
