import { expect } from '@playwright/test';
import { test } from '../../dev/harness/fixtures';
import type { DevBackend } from '../../dev/server/startDevBackend';
import { listPushTitles } from './listPushTitles';

/** Macritchie Reservoir, the gauge nearest to the island centre. */
const GAUGE_ID = 'S07';

async function runCycleWithRainfall(backend: DevBackend, rainfallMm: number) {
  backend.feed.setReading('rainfall', GAUGE_ID, { value: rainfallMm });
  await backend.runAlertCycle();
}

test.beforeEach(async ({ app, backend, page }) => {
  backend.feed.setRainMode('dry');
  await backend.pollFeed();
  await app.launch('/bookmarks', { bookmarks: [{ name: 'Office' }] });
  await page.getByRole('switch', { name: 'Rain alert for Office' }).click();
  await page.getByText('Dry', { exact: true }).waitFor();
});

test('0.6 mm at the nearest gauge brings a push within one cycle', async ({ backend, page }) => {
  await runCycleWithRainfall(backend, 0.6);

  await expect(page.getByText('Rain started near Office')).toBeVisible();
});

test('continued rain sends nothing more', async ({ backend }) => {
  await runCycleWithRainfall(backend, 0.6);

  await runCycleWithRainfall(backend, 1);

  expect(listPushTitles(backend)).toEqual(['Rain started near Office']);
});

test('a tap on the push opens the bookmark on the map', async ({ backend, page }) => {
  await runCycleWithRainfall(backend, 0.6);

  await page.getByText('Rain started near Office').click();

  await expect(page.getByTestId('callout')).toContainText(/Office.*Raining/);
});

test('a tap on the push opens the bookmark from a cold start', async ({ app, backend, page }) => {
  await runCycleWithRainfall(backend, 0.6);

  await app.relaunch('/', { launchDeepLink: backend.listPushes()[0].deepLink });

  await expect(page.getByTestId('callout')).toContainText(/Office.*Raining/);
});

test('turning the alert off ends the pushes', async ({ backend, page }) => {
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.getByRole('switch', { name: 'Rain alert for Office' }).click();
  await deletion;

  await runCycleWithRainfall(backend, 0.6);

  expect(listPushTitles(backend)).toEqual([]);
});
