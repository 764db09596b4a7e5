import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { CONDITION_ICON_NAMES, createConditionSvg } from '../../../assets/conditions/conditionDrawings';
import { CONDITIONS, getConditionIconName } from '../../../core/weather/conditions';
import { NOON_MS } from '../../factories/weather';

const MIDNIGHT_MS = Date.parse('2027-01-18T00:00:00+08:00');

function openAppImage(fileName: string): Sharp {
  return sharp(path.join(__dirname, '../../../assets/app', fileName));
}

/** Returns the distance from the image's centre to its farthest visible pixel, as a fraction of its width. */
async function measureContentRadius(image: Sharp): Promise<number> {
  const { data, info } = await image.extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  let radiusPx = 0;
  data.forEach((alpha, index) => {
    if (alpha > 0) {
      const x = (index % info.width) - info.width / 2;
      const y = Math.floor(index / info.width) - info.height / 2;
      radiusPx = Math.max(radiusPx, Math.hypot(x, y));
    }
  });
  return radiusPx / info.width;
}

test('every condition has a drawing by day and by night', () => {
  const expectedNames = CONDITIONS.flatMap((condition) => [
    getConditionIconName(condition, NOON_MS),
    getConditionIconName(condition, MIDNIGHT_MS),
  ]);

  expect(new Set(CONDITION_ICON_NAMES)).toEqual(new Set(expectedNames));
});

test('condition icons use only the SVG elements that every renderer supports', () => {
  const markup = CONDITION_ICON_NAMES.map((iconName) => createConditionSvg(iconName, 'light')).join('');

  expect(new Set(markup.match(/(?<=<)\w+/g))).toEqual(new Set(['svg', 'g', 'path', 'circle']));
});

test('the app icon is opaque and 1024 pixels square, as the App Store requires', async () => {
  expect(await openAppImage('icon.png').metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each(['adaptive-foreground.png', 'adaptive-monochrome.png'])(
  '%s stays within the safe radius of 33 dp on a 108 dp canvas',
  async (fileName) => {
    expect(await measureContentRadius(openAppImage(fileName))).toBeLessThan(33 / 108);
  },
);
