import { expect, test } from 'vitest';
import {
  addDays,
  formatShortDate,
  formatTimeOfDay,
  formatTimestamp,
  getSingaporeDate,
} from '../../../core/time/singaporeTime';

test.each([
  ['2027-01-18T15:59:59Z', '2027-01-18'],
  ['2027-01-18T16:00:00Z', '2027-01-19'],
])('puts %s on the Singapore date %s', (timestamp, expectedDate) => {
  expect(getSingaporeDate(Date.parse(timestamp))).toBe(expectedDate);
});

test('formats a timestamp with the Singapore offset', () => {
  expect(formatTimestamp(Date.parse('2027-01-18T08:35:00Z'))).toBe('2027-01-18T16:35:00+08:00');
});

test('formats a time that daylight saving skips in the host time zone', () => {
  expect(formatTimeOfDay(Date.parse('2027-03-14T02:30:00+08:00'))).toBe('02:30');
});

test('formats a short date with its weekday', () => {
  expect(formatShortDate(Date.parse('2027-01-23T00:01:00+08:00'))).toBe('Sat 23 Jan');
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
