import { expect, test } from 'vitest';
import { getUpcomingEvents } from '../../../core/astronomy/astroEvents';
import { computeAstroEvents } from '../../../server/astronomy/computeAstroEvents';

const EVENTS = computeAstroEvents('2027-01-18');
const LAST_PREFETCHED_MINUTE_MS = Date.parse('2027-01-25T23:59:00+08:00');

test('still has four principal phases 7 days later', () => {
  const { principalPhases } = getUpcomingEvents(EVENTS, LAST_PREFETCHED_MINUTE_MS);

  expect(principalPhases.map(({ name }) => name)).toEqual([
    'Last Quarter',
    'New Moon',
    'First Quarter',
    'Full Moon',
  ]);
});

test('drops the very low tides that have passed', () => {
  const { veryLowTides } = getUpcomingEvents(EVENTS, LAST_PREFETCHED_MINUTE_MS);

  expect(veryLowTides[0]?.time).toBe('2027-02-18T15:32:00+08:00');
});

test('drops the very high tides that have passed', () => {
  const { veryHighTides } = getUpcomingEvents(EVENTS, Date.parse('2027-01-23T12:00:00+08:00'));

  expect(veryHighTides[0]?.time).toBe('2027-01-24T12:05:00+08:00');
});

test('keeps an eclipse after its peak until it ends', () => {
  const events = computeAstroEvents('2028-07-22');

  expect(getUpcomingEvents(events, Date.parse('2028-07-22T11:00:00+08:00')).skyEvents[0]?.type).toBe(
    'solarEclipse',
  );
  expect(getUpcomingEvents(events, Date.parse('2028-07-22T11:05:00+08:00')).skyEvents[0]?.type).toBe(
    'zeroShadowDay',
  );
});
