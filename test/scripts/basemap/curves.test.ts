import { expect, test } from 'vitest';
import { createCurve, type CurveEndpoint, smoothRing } from '../../../scripts/basemap/geometry/curves';
import type { Position } from '../../../scripts/basemap/geometry/geoJsonSchemas';

const TRIANGLE: Position[] = [
  [0, 0],
  [1, 0],
  [0, 1],
  [0, 0],
];

function createEndpoint(position: Position, ...continuations: Position[]): CurveEndpoint {
  return { position, continuations };
}

test('a curve passes exactly through its endpoints', () => {
  const curve = createCurve(
    createEndpoint([103.851, 1.284], [103.846, 1.277]),
    createEndpoint([103.853, 1.293]),
  );

  expect(curve.at(0)).toEqual([103.851, 1.284]);
  expect(curve.at(-1)).toEqual([103.853, 1.293]);
});

test('a curve leaves a right-angle turn diagonally', () => {
  const [, [x, y]] = createCurve(createEndpoint([0, 0], [0, -1]), createEndpoint([1, 0]));

  expect(y / x).toBeGreaterThan(0.8);
  expect(y / x).toBeLessThan(1);
});

test('a curve continues the straightest branch of a junction', () => {
  const curve = createCurve(createEndpoint([0, 0], [0, -1], [-1, 0]), createEndpoint([1, 0]));

  expect(Math.max(...curve.map(([, y]) => Math.abs(y)))).toBeCloseTo(0, 10);
});

test('a smoothed ring stays closed', () => {
  const ring = smoothRing(TRIANGLE);

  expect(ring.at(-1)).toEqual(ring.at(0));
});

test('smoothing moves a corner between long edges by less than 0.004 degrees', () => {
  const cornerDistanceDegrees = Math.min(...smoothRing(TRIANGLE).map(([x, y]) => Math.hypot(x, y)));

  expect(cornerDistanceDegrees).toBeGreaterThan(0);
  expect(cornerDistanceDegrees).toBeLessThan(0.004);
});
