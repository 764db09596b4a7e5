import { expect, test } from 'vitest';
import type { PlanetVisibility } from '../../../core/astronomy/planet';
import { computeAstroEvents } from '../../../server/astronomy/computeAstroEvents';
import { describeFirstSighting, describeVisibleTime } from '../../../ui/astronomy/nightSky/planetTexts';
import { describeSkyEvent } from '../../../ui/astronomy/nightSky/skyEventTexts';

const START = { time: '2027-01-18T20:10:00+08:00', altitudeDegrees: 5, azimuthDegrees: 90 };
const END = { time: '2027-01-19T06:20:00+08:00', altitudeDegrees: 5, azimuthDegrees: 270 };

function createVisibility(overrides: Partial<PlanetVisibility>): PlanetVisibility {
  return { start: START, peak: START, end: END, isVisibleAtDusk: true, isVisibleAtDawn: false, ...overrides };
}

test.each([
  [true, true, 'all night'],
  [true, false, 'until 06:20'],
  [false, true, 'from 20:10'],
  [false, false, '20:10–06:20'],
])('visible at dusk %s and at dawn %s reads "%s"', (isVisibleAtDusk, isVisibleAtDawn, expectedText) => {
  expect(describeVisibleTime(createVisibility({ isVisibleAtDusk, isVisibleAtDawn }))).toBe(expectedText);
});

test.each([
  [10, 265, 'Low in the west at dusk'],
  [35, 120, 'In the south-east at dusk'],
  [65, 350, 'High in the north at dusk'],
  [82, 180, 'Overhead at dusk'],
])('altitude %i° and azimuth %i° read "%s"', (altitudeDegrees, azimuthDegrees, expectedText) => {
  const visibility = createVisibility({ start: { ...START, altitudeDegrees, azimuthDegrees } });

  expect(describeFirstSighting(visibility)).toBe(expectedText);
});

test.each([
  ['2027-02-21', 'A slight dimming, deepest at 07:13. The moon sets before it ends.'],
  ['2028-07-22', '60% covered at 09:44.'],
  ['2028-12-31', 'Total 00:16–01:28.'],
])('describes the eclipse of %s', (date, expectedDetail) => {
  expect(describeSkyEvent(computeAstroEvents(date).skyEvents[0]).detail).toBe(expectedDetail);
});

test('dates an eclipse that spans midnight by its start', () => {
  expect(describeSkyEvent(computeAstroEvents('2028-12-31').skyEvents[0]).start).toMatch(/^2028-12-31/);
});
