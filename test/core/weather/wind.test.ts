import { expect, test } from 'vitest';
import { calculateMotionVector, getWindArrowDegrees } from '../../../core/weather/wind';
import { createReading } from '../../factories/weather';

function createWind(value: number | null, windDirectionDegrees: number | null) {
  return createReading({ layer: 'wind', value, windDirectionDegrees });
}

test.each([
  [0, 180],
  [180, 0],
  [270, 90],
  [360, 180],
])('points the arrow of a wind from %i° toward %i°', (directionDegrees, expectedDegrees) => {
  expect(getWindArrowDegrees(10, directionDegrees)).toBe(expectedDegrees);
});

test('gives calm wind no arrow', () => {
  expect(getWindArrowDegrees(0.4, 90)).toBeUndefined();
});

test('moves rain 6 km east in 10 minutes of a 36 km/h westerly', () => {
  expect(calculateMotionVector([createWind(36, 270)])).toEqual({ dx: 6000, dy: 0 });
});

test('averages winds from 350° and 10° to a northerly', () => {
  expect(calculateMotionVector([createWind(36, 350), createWind(36, 10)])).toEqual({ dx: 0, dy: -5909 });
});

test('counts a calm station in the mean', () => {
  expect(calculateMotionVector([createWind(36, 270), createWind(0, null)])).toEqual({ dx: 3000, dy: 0 });
});

test('leaves a station without a value out of the mean', () => {
  expect(calculateMotionVector([createWind(36, 270), createWind(null, 90)])).toEqual({ dx: 6000, dy: 0 });
});

test('gives no motion without wind data', () => {
  expect(calculateMotionVector([])).toEqual({ dx: 0, dy: 0 });
});
