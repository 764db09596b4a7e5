import { test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase } from '../database/createTemporaryDatabase';
import { type DevBackend, startDevBackend } from '../server/startDevBackend';
import { PreviewApp } from './previewApp';
import { PreviewMap } from './previewMap';

interface PreviewFixtures {
  /** The backend's clock stands still at this ISO 8601 time until a test advances it. */
  startTime: string;
  /** The simulated feed and the real server, on a database of their own. */
  backend: DevBackend;
  app: PreviewApp;
  map: PreviewMap;
}

export const test = baseTest.extend<PreviewFixtures>({
  startTime: ['2027-01-18T16:40:00+08:00', { option: true }],

  async backend({ startTime }, provideFixture) {
    const database = await createTemporaryDatabase();
    const backend = await startDevBackend({ databaseUrl: database.url, startTimeMs: Date.parse(startTime) });
    await provideFixture(backend);
    await backend.close();
    await database.drop();
  },

  async app({ page, backend }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Against a running Metro, an edit would otherwise reload the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provideFixture(new PreviewApp(page, backend.apiUrl));
    expect(uncaughtErrors).toEqual([]);
  },

  async map({ page }, provideFixture) {
    await provideFixture(new PreviewMap(page));
  },
});
