import { describe, expect, test } from 'vitest';
import type { RadarGrid } from '../../../core/alerts/radarGrid';
import { observeRain, selectUsableRainData } from '../../../core/alerts/rainObservation';
import type { RainState } from '../../../core/bookmarks/bookmark';
import { translateCoordinate } from '../../../core/geography/coordinate';
import { MINUTE_MS } from '../../../core/time/durations';
import type { StationReading } from '../../../core/weather/schemas';
import { createRadarGrid } from '../../factories/radar';
import { OFFICE } from '../../factories/subscription';
import { createReading, NOON_MS } from '../../factories/weather';

function observeOffice(readings: StationReading[], radar?: RadarGrid, rainState: RainState = 'dry') {
  return observeRain(selectUsableRainData(readings, radar, NOON_MS), OFFICE, rainState);
}

function createGauge(distanceKm: number, overrides: Partial<StationReading>): StationReading {
  return createReading({ ...translateCoordinate(OFFICE, { eastKm: distanceKm, northKm: 0 }), ...overrides });
}

describe('gauge', () => {
  test.each([
    [0, 'dry'],
    [0.14, 'dry'],
    [0.197, 'raining'],
    [0.2, 'raining'],
    [null, 'unknown'],
  ])('a reading of %s mm is %s', (value, expectedState) => {
    expect(observeOffice([createReading({ value })]).rainState).toBe(expectedState);
  });

  test.each([
    [2.99, 'raining'],
    [3.01, 'unknown'],
  ])('a wet gauge %s km away gives %s', (distanceKm, expectedState) => {
    expect(observeOffice([createGauge(distanceKm, { value: 1 })]).rainState).toBe(expectedState);
  });

  test.each([
    ['11:40:00', 'raining'],
    ['11:39:59', 'unknown'],
  ])('at noon, a wet reading from %s gives %s', (time, expectedState) => {
    const reading = createReading({ value: 1, timestamp: `2027-01-18T${time}+08:00` });

    expect(observeOffice([reading]).rainState).toBe(expectedState);
  });

  test('ignores a wet gauge when a nearer one is dry', () => {
    expect(observeOffice([createGauge(2, { value: 5 }), createGauge(1, { value: 0 })]).rainState).toBe('dry');
  });

  test('uses the next gauge when the nearest has no value', () => {
    expect(observeOffice([createGauge(1, { value: null }), createGauge(2, { value: 5 })]).rainState).toBe(
      'raining',
    );
  });

  test('uses the next gauge when the nearest is outdated', () => {
    const outdatedGauge = createGauge(1, { value: 0, timestamp: '2027-01-18T11:30:00+08:00' });

    expect(observeOffice([outdatedGauge, createGauge(2, { value: 5 })]).rainState).toBe('raining');
  });
});

describe('radar', () => {
  test.each([
    [8, 'dry', 'dry'],
    [9, 'dry', 'raining'],
    [8, 'unknown', 'dry'],
    [4, 'raining', 'dry'],
    [5, 'raining', 'raining'],
  ] as const)('level %i at a %s bookmark is %s', (level, currentState, expectedState) => {
    expect(observeOffice([], createRadarGrid([[level]]), currentState).rainState).toBe(expectedState);
  });

  test.each([
    [20, 'raining'],
    [21, 'unknown'],
  ])('a wet frame that is %i minutes old gives %s', (ageMinutes, expectedState) => {
    const radar = createRadarGrid([[20]], { timeMs: NOON_MS - ageMinutes * MINUTE_MS });

    expect(observeOffice([], radar).rainState).toBe(expectedState);
  });

  test('is unknown outside the bounds of the frame', () => {
    expect(observeOffice([], createRadarGrid([[0]], { bounds: [2, 103, 3, 104] })).rainState).toBe('unknown');
  });
});

describe('gauge and radar', () => {
  test('is unknown without either', () => {
    expect(observeOffice([])).toEqual({ rainState: 'unknown' });
  });

  test('is raining when only the radar shows rain', () => {
    expect(observeOffice([createReading({ value: 0 })], createRadarGrid([[9]])).rainState).toBe('raining');
  });

  test('is raining when only the gauge shows rain', () => {
    expect(observeOffice([createReading({ value: 0.2 })], createRadarGrid([[0]])).rainState).toBe('raining');
  });

  test.each([
    [0.2, 13, 'light'],
    [0.4, 13, 'moderate'],
    [0.2, 14, 'moderate'],
    [1.2, 14, 'heavy'],
    [0.4, 24, 'heavy'],
  ])('%s mm under level %i is %s rain', (value, level, intensity) => {
    expect(observeOffice([createReading({ value })], createRadarGrid([[level]]))).toMatchObject({
      intensity,
    });
  });
});
