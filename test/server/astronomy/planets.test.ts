import { expect, test } from 'vitest';
import type { Planet, PlanetName } from '../../../core/astronomy/planet';
import { computePlanets } from '../../../server/astronomy/planets';

function findPlanet(date: string, planetName: PlanetName): Planet | undefined {
  return computePlanets(date).find(({ name }) => name === planetName);
}

test('lists the five planets in order of appearance', () => {
  expect(computePlanets('2027-01-18').map(({ name }) => name)).toEqual([
    'Saturn',
    'Jupiter',
    'Mars',
    'Venus',
    'Mercury',
  ]);
});

test('gives no visibility to a planet close to the sun', () => {
  expect(findPlanet('2027-01-18', 'Mercury')?.visibility).toBeNull();
});

test('shows an evening planet from dusk until it is low in the west', () => {
  expect(findPlanet('2027-01-18', 'Saturn')?.visibility).toMatchObject({
    isVisibleAtDusk: true,
    isVisibleAtDawn: false,
    end: { time: expect.stringContaining('2027-01-18T23:31'), altitudeDegrees: 5, azimuthDegrees: 271.4 },
  });
});

test('shows a morning planet before the dawn of the next date', () => {
  expect(findPlanet('2027-01-18', 'Venus')?.visibility).toMatchObject({
    isVisibleAtDusk: false,
    isVisibleAtDawn: true,
    start: { time: expect.stringContaining('2027-01-19T04:20'), altitudeDegrees: 5, azimuthDegrees: 109.4 },
  });
});

test('puts the peak at the transit when that is at night', () => {
  expect(findPlanet('2027-01-18', 'Jupiter')?.visibility?.peak).toMatchObject({
    time: expect.stringContaining('2027-01-19T03:03'),
    altitudeDegrees: 77.2,
  });
});

test('puts the peak at dusk when the transit was in daylight', () => {
  expect(findPlanet('2027-01-18', 'Saturn')?.visibility?.peak.time).toContain('2027-01-18T19:51');
});

test('shows Mercury at dusk near its greatest eastern elongation', () => {
  expect(findPlanet('2027-02-03', 'Mercury')?.visibility?.isVisibleAtDusk).toBe(true);
});

test('gives the magnitude and constellation', () => {
  expect(findPlanet('2027-01-18', 'Jupiter')).toMatchObject({ magnitude: -2.5, constellation: 'Leo' });
});
