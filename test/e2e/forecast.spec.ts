import { expect } from '@playwright/test';
import { test } from '../../dev/harness/fixtures';
import { swipeLeft } from '../../dev/harness/gestures';

test("shows the server's forecast for seven Singapore dates", async ({ app, page }) => {
  await app.launch('/forecast');

  await expect(page.getByRole('group', { name: 'chance of rain' })).toHaveText([
    /^Today/,
    /^Tue/,
    /^Wed/,
    /^Thu/,
    /^Fri/,
    /^Sat/,
    /^Sun/,
  ]);
});

test('swipes from the 7 days to the sixteen 3-hour rows', async ({ app, page }) => {
  await app.launch('/forecast');

  await swipeLeft(page.getByRole('group', { name: /^Today/ }));

  await expect(page.getByRole('group', { name: 'mm of rain' })).toHaveCount(16);
});

test("shows the feed's nowcast for the first bookmark", async ({ app, backend, page }) => {
  backend.feed.setNowcast('Tuas', 'Slightly Hazy');
  await backend.pollFeed();
  await app.launch('/forecast', { bookmarks: [{ lat: 1.295, lon: 103.635 }] });

  await page.getByRole('tab', { name: 'Now' }).click();

  await expect(page.getByTestId('nowcast-card')).toContainText('Slightly Hazy');
});

test('recovers on Retry once the feed does', async ({ app, backend, page }) => {
  backend.feed.failSource('daily');
  await backend.pollFeed();
  await app.launch('/forecast');
  await page.getByText('Data unavailable').waitFor();
  backend.feed.restoreSource('daily');
  await backend.pollFeed();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('group', { name: /^Today/ })).toBeVisible();
});
