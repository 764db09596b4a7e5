import { expect, test } from 'vitest';
import { getNextSunEvent } from '../../../core/astronomy/sunEvent';

const DAY = {
  sunrise: '2027-01-18T07:13:20+08:00',
  sunset: '2027-01-18T19:16:34+08:00',
  nextSunrise: '2027-01-19T07:13:38+08:00',
};

test.each([
  ['00:01', 'sunrise', '2027-01-18T07:13:20+08:00'],
  ['07:13', 'sunset', '2027-01-18T19:16:34+08:00'],
  ['19:16', 'sunset', '2027-01-18T19:16:34+08:00'],
  ['19:17', 'sunrise', '2027-01-19T07:13:38+08:00'],
  ['23:59', 'sunrise', '2027-01-19T07:13:38+08:00'],
])('at %s the next event is the %s at %s', (timeOfDay, type, time) => {
  expect(getNextSunEvent(DAY, Date.parse(`2027-01-18T${timeOfDay}:00+08:00`))).toEqual({ type, time });
});
