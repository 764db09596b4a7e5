import { expect, test } from 'vitest';
import { getRadarLevel } from '../../../core/alerts/radarGrid';
import { createRadarGrid } from '../../factories/radar';

const GRID = createRadarGrid(
  [
    [1, 2, 3],
    [4, 5, 6],
  ],
  { bounds: [0, 100, 2, 103] },
);

test.each([
  ['north-west corner', 2, 100, 1],
  ['north-east cell', 1.1, 102.1, 3],
  ['south-west cell', 0.9, 100.9, 4],
  ['south-east corner', 0, 103, 6],
])('samples the %s', (_name, lat, lon, expectedLevel) => {
  expect(getRadarLevel(GRID, { lat, lon })).toBe(expectedLevel);
});

test('has no level outside the bounds', () => {
  expect(getRadarLevel(GRID, { lat: 1.5, lon: 103.01 })).toBeUndefined();
});
