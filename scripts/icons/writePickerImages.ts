import path from 'node:path';
import { chromium } from '@playwright/test';
import { baseConfig } from '../../dev/harness/baseConfig';
import { renderAndroidWidget, renderFontFaces } from '../../dev/widgets/renderWidgets';
import { SAMPLE_CONTENTS } from '../../dev/widgets/sampleContents';

/** Renders the images that Android's widget picker shows. */
export async function writePickerImages(outputDirectory: string): Promise<void> {
  const browser = await chromium.launch(baseConfig.use?.launchOptions);
  try {
    const page = await browser.newPage({ deviceScaleFactor: 3 });
    for (const sizeName of ['small', 'medium'] as const) {
      await page.setContent(
        renderFontFaces() + renderAndroidWidget(SAMPLE_CONTENTS.current, 'dark', sizeName),
      );
      await page
        .locator('figure')
        .screenshot({ path: path.join(outputDirectory, `picker-${sizeName}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}
