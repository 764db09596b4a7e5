import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createShadowPath, MOON_VIEW_BOX } from '../../../ui/astronomy/moon/moonShadow';

/** Rasterises the shadow, and returns the fraction of each half of the disc that it covers. */
async function measureShadow(illumination: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200" viewBox="${MOON_VIEW_BOX}"><path d="${createShadowPath(illumination)}"/></svg>`;
  const alphas = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const getCoverage = (half: Uint8Array) =>
    half.reduce((sum, alpha) => sum + alpha / 255, 0) / ((Math.PI / 4) * half.length);
  return {
    top: getCoverage(alphas.subarray(0, alphas.length / 2)),
    bottom: getCoverage(alphas.subarray(alphas.length / 2)),
  };
}

test.each([
  { illumination: 0, top: 1, bottom: 1 },
  { illumination: 0.1, top: 0.8, bottom: 1 },
  { illumination: 0.5, top: 0, bottom: 1 },
  { illumination: 0.75, top: 0, bottom: 0.5 },
  { illumination: 1, top: 0, bottom: 0 },
])('leaves the top $illumination of the disc lit', async ({ illumination, top, bottom }) => {
  expect(await measureShadow(illumination)).toEqual({
    top: expect.closeTo(top, 2),
    bottom: expect.closeTo(bottom, 2),
  });
});
