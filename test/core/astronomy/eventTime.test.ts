import { expect, test } from 'vitest';
import {
  formatEventTime,
  getMinutesBetween,
  getMinutesUntil,
  isUpcoming,
} from '../../../core/astronomy/eventTime';

const SUNSET = '2027-01-18T19:16:34+08:00';

test.each([
  ['19:16:29', '19:16'],
  ['19:16:30', '19:17'],
  ['00:00:10', '00:00'],
])('rounds %s to %s', (time, expectedText) => {
  expect(formatEventTime(`2027-01-18T${time}+08:00`)).toBe(expectedText);
});

test('keeps an event in the last seconds of a date on that date', () => {
  expect(formatEventTime('2027-01-14T23:59:35+08:00')).toBe('23:59');
});

test.each(['16:40:00', '16:40:59'])(
  'counts from the displayed clock time at %s to the displayed 19:17',
  (time) => {
    expect(getMinutesUntil(SUNSET, Date.parse(`2027-01-18T${time}+08:00`))).toBe(157);
  },
);

test('measures a duration between the displayed times', () => {
  expect(getMinutesBetween('2027-01-18T07:13:20+08:00', SUNSET)).toBe(724);
});

test('treats an event as upcoming until the clock shows its time', () => {
  expect(isUpcoming(SUNSET, Date.parse('2027-01-18T19:16:59+08:00'))).toBe(true);
  expect(isUpcoming(SUNSET, Date.parse('2027-01-18T19:17:00+08:00'))).toBe(false);
});
