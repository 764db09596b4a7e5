import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderRadarImage } from '../../../server/radar/renderRadarImage';
import { createRadarGrid } from '../../factories/radar';

/** Returns the distinct RGBA colours of the first pixel column, from north to south. */
async function renderColumnColors(rows: number[][]): Promise<string[]> {
  const { png } = await renderRadarImage(createRadarGrid(rows));
  const { height } = await sharp(png).metadata();
  const column = await sharp(png)
    .extract({ left: 0, top: 0, width: 1, height })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return [...new Set(column.toString('hex').match(/.{8}/g))];
}

test.each([
  [2, '8fdcf599'],
  [8, '4fc3f0ff'],
  [9, '2193dbff'],
  [33, 'a12a9bff'],
])('draws level %i as %s', async (level, expectedColor) => {
  expect(await renderColumnColors([[level]])).toEqual([expectedColor]);
});

test('draws the intermediate colours between two cells, north first', async () => {
  expect(await renderColumnColors([[20], [6]])).toEqual(['f7c948ff', '1560b8ff', '2193dbff', '4fc3f0ff']);
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])('a frame with level %i has hasRain %s', async (level, expected) => {
  const { hasRain } = await renderRadarImage(createRadarGrid([[0, level]]));

  expect(hasRain).toBe(expected);
});
