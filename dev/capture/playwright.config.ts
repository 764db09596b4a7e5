import { defineConfig } from '@playwright/test';
import { baseConfig } from '../harness/baseConfig';
import type { CaptureOptions } from './captureScreen';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } };
const MEDIUM_PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } };

export default defineConfig<CaptureOptions>(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../build/capture',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'small', use: SMALL_PHONE },
    { name: 'medium', use: MEDIUM_PHONE },
    { name: 'large', use: LARGE_PHONE },
    { name: 'large-text', use: { ...SMALL_PHONE, viewport: { width: 360, height: 760 }, textScale: 1.3 } },
  ],
});
