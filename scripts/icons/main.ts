import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { CONDITION_ICON_NAMES, createConditionSvg } from '../../assets/conditions/conditionDrawings';
import { APP_ICON, TRANSPARENT_APP_IMAGES } from './appDrawings';
import { rasterizeDrawing } from './drawing';
import { COLOR_SCHEMES, convertToKebabCase, createMapDrawings } from './mapDrawings';
import { writePickerImages } from './writePickerImages';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

const PIXEL_DENSITIES = [
  { scale: 1, suffix: '' },
  { scale: 2, suffix: '@2x' },
  { scale: 3, suffix: '@3x' },
];

// The medium iOS widget's icon, on a 3x screen.
const WIDGET_ICON_SIZE_PX = 228;

async function writeMapImages(): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    const outputDirectory = path.join(ASSETS_DIRECTORY, 'map', colorScheme);
    await mkdir(outputDirectory, { recursive: true });
    for (const [name, drawing] of Object.entries(createMapDrawings(colorScheme))) {
      for (const { scale, suffix } of PIXEL_DENSITIES) {
        await rasterizeDrawing(drawing, scale).toFile(path.join(outputDirectory, `${name}${suffix}.png`));
      }
    }
  }
}

async function writeAppImages(): Promise<void> {
  const outputDirectory = path.join(ASSETS_DIRECTORY, 'app');
  await mkdir(outputDirectory, { recursive: true });
  // The App Store rejects an icon that has an alpha channel.
  await rasterizeDrawing(APP_ICON, 1).removeAlpha().toFile(path.join(outputDirectory, 'icon.png'));
  for (const { fileName, sizePx, drawing } of TRANSPARENT_APP_IMAGES) {
    await rasterizeDrawing(drawing, sizePx / drawing.width).toFile(path.join(outputDirectory, fileName));
  }
}

async function writeWidgetIcons(): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    const outputDirectory = path.join(ASSETS_DIRECTORY, 'widget', colorScheme);
    await mkdir(outputDirectory, { recursive: true });
    for (const iconName of CONDITION_ICON_NAMES) {
      const content = createConditionSvg(iconName, colorScheme);
      const image = rasterizeDrawing({ width: WIDGET_ICON_SIZE_PX, height: WIDGET_ICON_SIZE_PX, content }, 1);
      await image.toFile(path.join(outputDirectory, `${convertToKebabCase(iconName)}.png`));
    }
  }
}

void Promise.all([
  writeMapImages(),
  writeAppImages(),
  writeWidgetIcons(),
  writePickerImages(path.join(ASSETS_DIRECTORY, 'widget')),
]);
