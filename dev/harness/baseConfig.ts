import { defineConfig } from '@playwright/test';
import which from 'which';

/** Set PREVIEW_URL to use the preview of a running `npm run dev` instead of bundling a new one. */
export const baseConfig = defineConfig({
  globalSetup: process.env.PREVIEW_URL === undefined ? require.resolve('./servePreview') : undefined,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Without a GPU, Chromium draws the map in software.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 40_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
});
