import { defineConfig } from '@playwright/test';
import { baseConfig } from './dev/harness/baseConfig';

export default defineConfig(baseConfig, { testDir: 'test/e2e', outputDir: 'build/e2e' });
