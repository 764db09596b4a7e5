import { expect, test } from 'vitest';
import { getCenteredCamera, getIslandCamera, projectCoordinate } from '../../../ui/map/camera/cameraGeometry';
import { ISLAND_EXTREMES } from '../../factories/coordinates';

const MAP_SIZE = { width: 360, height: 640 };

test.each([
  { y: 200, height: 170 },
  { y: 80, height: 500 },
])('fits the island between the controls when %o is free', (freeArea) => {
  const camera = getIslandCamera(MAP_SIZE, freeArea);

  const coveredPoints = ISLAND_EXTREMES.map((coordinate) =>
    projectCoordinate(coordinate, camera, MAP_SIZE),
  ).filter(({ x, y }) => x < 0 || x > MAP_SIZE.width || y < freeArea.y || y > freeArea.y + freeArea.height);

  expect(coveredPoints).toEqual([]);
});

test('centres a coordinate in the free area', () => {
  const coordinate = { lat: 1.3, lon: 103.9 };

  const camera = getCenteredCamera(coordinate, 11, MAP_SIZE, { y: 300, height: 200 });

  expect(projectCoordinate(coordinate, camera, MAP_SIZE)).toEqual({ x: 180, y: expect.closeTo(400) });
});
