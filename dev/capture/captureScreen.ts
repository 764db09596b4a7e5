import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { ColorScheme } from '../../theme/colors';
import { listAccessibilityViolations } from '../harness/accessibility';
import { test as previewTest } from '../harness/fixtures';
import type { PreviewApp } from '../harness/previewApp';
import type { PreviewMap } from '../harness/previewMap';
import type { DevBackend } from '../server/startDevBackend';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screens');
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

export interface CaptureOptions {
  safeAreaInsets: { top: number; bottom: number };
  textScale: number;
}

export interface CaptureContext {
  page: Page;
  app: PreviewApp;
  map: PreviewMap;
  backend: DevBackend;
}

export const test = previewTest.extend<CaptureOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  textScale: [1, { option: true }],
});

/** react-native-web has no font scale, so its text elements are zoomed instead. */
async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.addInitScript((zoom) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`[dir]:not(input):not([dir] [dir]) { zoom: ${zoom} }`);
    document.adoptedStyleSheets.push(styleSheet);
  }, textScale);
}

async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Makes the phone taller by `heightChange`: negative for an open keyboard, positive to show a long screen whole. */
export async function changeScreenHeight(page: Page, heightChange: number): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width, height: height + heightChange });
}

/** Saves the state that `prepareState` reaches in light and dark, and checks its accessibility. */
export function captureScreen(
  name: string,
  prepareState: (context: CaptureContext) => Promise<unknown>,
): void {
  test(name, async ({ page, app, map, backend, safeAreaInsets, textScale }, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await scaleText(page, textScale);
    await prepareState({ page, app, map, backend });

    // Both screenshots come first, because a toast or a loading state does not last.
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      if ((await page.locator('.maplibregl-map:visible').count()) > 0) {
        await map.waitUntilIdle();
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${colorScheme}.png`),
        animations: 'disabled',
      });
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listAccessibilityViolations(page)).toEqual([]);
    }
  });
}
