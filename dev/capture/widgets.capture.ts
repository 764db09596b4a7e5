import path from 'node:path';
import { test } from '@playwright/test';
import { renderAndroidWidget, renderFontFaces, renderIosWidget } from '../widgets/renderWidgets';
import { SAMPLE_CONTENTS } from '../widgets/sampleContents';

const WALLPAPERS = { light: 'linear-gradient(#B9D4E6, #EBDFC8)', dark: 'linear-gradient(#2A2E3F, #0B0C12)' };

// One row per state. The columns are iOS small and medium, then Android narrow, small and medium.
test('widgets', async ({ page }, { project }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  for (const colorScheme of ['light', 'dark'] as const) {
    const figures = Object.values(SAMPLE_CONTENTS).flatMap((content) => [
      renderIosWidget(content, colorScheme, 'systemSmall'),
      renderIosWidget(content, colorScheme, 'systemMedium'),
      renderAndroidWidget(content, colorScheme, 'narrow'),
      renderAndroidWidget(content, colorScheme, 'small'),
      renderAndroidWidget(content, colorScheme, 'medium'),
    ]);
    await page.setContent(`<!doctype html>${renderFontFaces()}
      <body style="display: grid; grid-template-columns: repeat(5, auto); place-items: center; gap: 20px;
        margin: 24px; background: ${WALLPAPERS[colorScheme]}">${figures.join('')}</body>`);
    await page.screenshot({
      path: path.join(__dirname, '../../build/screens', project.name, `widgets-${colorScheme}.png`),
      fullPage: true,
    });
  }
});
