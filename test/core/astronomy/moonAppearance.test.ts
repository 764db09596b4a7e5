import { expect, test } from 'vitest';
import { getMoonAppearance, type MoonAppearance } from '../../../core/astronomy/moonAppearance';
import { computeAstroDay } from '../../../server/astronomy/computeAstroDay';

function getAppearance(date: string, timeOfDay: string): MoonAppearance {
  return getMoonAppearance(computeAstroDay(date), Date.parse(`${date}T${timeOfDay}:00+08:00`));
}

test('lights the evening crescent from below', () => {
  expect(getAppearance('2027-01-11', '19:36').brightLimbAngleDegrees).toBeCloseTo(193, 0);
});

test('points the north pole to the left while the moon is in the east', () => {
  expect(getAppearance('2027-01-18', '16:40').northPoleAngleDegrees).toBeCloseTo(273, 0);
});

test('points the north pole to the right while the moon is in the west', () => {
  expect(getAppearance('2027-01-11', '19:36').northPoleAngleDegrees).toBeCloseTo(100.6, 0);
});

test("agrees with the day's illumination at 12:00", () => {
  expect(getAppearance('2027-01-18', '12:00').illumination).toBe(
    computeAstroDay('2027-01-18').moonIllumination,
  );
});

test('gives the phase, illumination, age and distance between two samples', () => {
  expect(getAppearance('2027-01-18', '16:40')).toMatchObject({
    phase: expect.closeTo(0.339, 3),
    illumination: expect.closeTo(0.765, 3),
    ageDays: expect.closeTo(10.51, 2),
    distanceKm: expect.closeTo(367_983, -1),
  });
});

test('restarts the age at the new moon', () => {
  expect(getAppearance('2027-01-08', '04:20').ageDays).toBeCloseTo(29.8, 1);
  expect(getAppearance('2027-01-08', '04:30').ageDays).toBeCloseTo(0, 1);
});

test('wraps the phase at the new moon', () => {
  expect(getAppearance('2027-01-08', '04:20').phase).toBeCloseTo(1, 3);
  expect(getAppearance('2027-01-08', '04:30').phase).toBeCloseTo(0, 3);
});
