import { expect, test } from 'vitest';
import { isWithinQuietHours, quietHoursSchema } from '../../../core/alerts/quietHours';
import { NOON_MS } from '../../factories/weather';

test.each([
  ['12:59', '13:00', '15:00', false],
  ['13:00', '13:00', '15:00', true],
  ['14:59', '13:00', '15:00', true],
  ['15:00', '13:00', '15:00', false],
  ['21:59', '22:00', '07:00', false],
  ['22:00', '22:00', '07:00', true],
  ['00:00', '22:00', '07:00', true],
  ['06:59', '22:00', '07:00', true],
  ['07:00', '22:00', '07:00', false],
])('%s within %s to %s is %s', (time, start, end, expected) => {
  expect(isWithinQuietHours({ start, end }, Date.parse(`2027-01-18T${time}+08:00`))).toBe(expected);
});

test('no time is quiet without quiet hours', () => {
  expect(isWithinQuietHours(null, NOON_MS)).toBe(false);
});

test('equal start and end times are invalid', () => {
  expect(quietHoursSchema.safeParse({ start: '22:00', end: '22:00' }).success).toBe(false);
});
