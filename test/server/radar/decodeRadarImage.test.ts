import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeRadarImage } from '../../../server/radar/decodeRadarImage';
import { createFeedPng, createSolidPng } from '../../factories/radar';

async function decodeLevels(png: Buffer): Promise<number[]> {
  return [...(await decodeRadarImage(png)).levels];
}

test.each([
  ['#00000000', 0],
  ['#00FFFF', 1],
  ['#00979A', 5],
  ['#00A235', 9],
  ['#FF00FF', 33],
])('decodes %s as level %i', async (color, expectedLevel) => {
  expect(await decodeLevels(await createSolidPng(color, 3))).toEqual(Array(9).fill(expectedLevel));
});

test('decodes a palette PNG without an alpha channel', async () => {
  const png = await sharp(await createSolidPng('#00A235', 3))
    .removeAlpha()
    .png({ palette: true })
    .toBuffer();

  expect(await decodeLevels(png)).toEqual(Array(9).fill(9));
});

test('removes an isolated speckle', async () => {
  const png = await createFeedPng([
    [0, 0, 0],
    [0, 33, 0],
    [0, 0, 0],
  ]);

  expect(await decodeLevels(png)).toEqual(Array(9).fill(0));
});

test('keeps the edge of a rain area', async () => {
  const rows = [
    [20, 20, 20],
    [20, 20, 20],
    [0, 0, 0],
    [0, 0, 0],
  ];

  expect(await decodeLevels(await createFeedPng(rows))).toEqual(rows.flat());
});

test('rejects a colour outside the scale', async () => {
  await expect(decodeRadarImage(await createSolidPng('#808080', 3))).rejects.toThrow(
    'Colour #808080 is not in the radar scale',
  );
});

test('rejects another image format', async () => {
  const svg = Buffer.from('<svg width="3" height="3"><rect width="3" height="3" fill="#FF00FF"/></svg>');

  await expect(decodeRadarImage(svg)).rejects.toThrow('The radar image has no PNG signature');
});
