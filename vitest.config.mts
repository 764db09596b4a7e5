import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/screens/**', 'test/e2e/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Results must not depend on the host's time zone, so the tests run far from Singapore's.
    env: { TZ: 'America/Los_Angeles' },
  },
});
