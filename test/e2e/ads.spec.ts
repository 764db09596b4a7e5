import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '../../core/time/durations';
import { test } from '../../dev/harness/fixtures';
import { PREVIEW_DEVICE_STORAGE_KEY } from '../../dev/preview/previewDevice';
import { createEntitlement } from '../factories/entitlement';
import { PAID_ACCOUNT } from '../fakes/fakeBilling';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('full screen hides the banner and shows a closable interstitial', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Test banner')).toBeVisible();

  await pressButton(page, 'Full screen');
  await expect(page.getByText('Test interstitial')).toBeVisible();
  await pressButton(page, 'Close ad');

  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  await expect(page.getByText(/Test (banner|interstitial)/)).toHaveCount(0);
});

test('full screen shows no ad to a paying user', async ({ app, page }) => {
  await app.launch('/settings', { device: PAID_ACCOUNT });
  await expect(page.getByText('Ad-free until 28 Nov 2027')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Full screen');

  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  await expect(page.getByText(/Test (banner|interstitial)/)).toHaveCount(0);
});

test('a purchase removes the banner', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Test banner')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Remove ads — 1 year · S$3.98');
  await expect(page.getByText('Ad-free until 18 Jan 2028')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByTestId('banner-slot')).toHaveCount(0);
});

test('a new install restores the purchase after it missed the launch check', async ({ app, page }) => {
  await app.launch('/settings', { device: { ...PAID_ACCOUNT, storeAvailability: 'unreachable' } });
  await expect(page.getByText("Can't get the price from the store")).toBeVisible();
  // `app.updateDevice` would foreground the app, and its check would find the purchase first.
  await page.evaluate((key) => {
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), storeAvailability: 'available' });
  }, PREVIEW_DEVICE_STORAGE_KEY);

  await pressButton(page, 'Restore purchase');

  await expect(page.getByText('Ad-free until 28 Nov 2027')).toBeVisible();
});

test('a purchase outlives a reinstall', async ({ app, page }) => {
  // The simulated phone's panel appears only in a wide window.
  await page.setViewportSize({ width: 1100, height: 844 });
  await app.launch('/settings');
  await pressButton(page, 'Remove ads — 1 year · S$3.98');
  await expect(page.getByText('Ad-free until 18 Jan 2028')).toBeVisible();

  await pressButton(page, 'Reinstall app');
  await pressButton(page, 'Settings');

  await expect(page.getByText('Ad-free until 18 Jan 2028')).toBeVisible();
});

test('the banner returns after the expiry without a restart', async ({ app, backend, page }) => {
  await app.launch('/settings', { device: { storeExpiresAt: '2027-01-19T09:00:00+08:00' } });
  await expect(page.getByText('Ad-free until 19 Jan 2027')).toBeVisible();
  await pressButton(page, 'Back');

  await backend.advanceClock(DAY_MS);
  // The app polls the clock, and sends the second request only after it has applied the first response.
  await page.waitForRequest('**/dev/clock');
  await page.waitForRequest('**/dev/clock');
  await app.updateDevice();

  await expect(page.getByText('Test banner')).toBeVisible();
});

test('a purchase holds for 6 days without the app store', async ({ app, backend, page }) => {
  await backend.advanceClock(6 * DAY_MS);

  await app.launch('/', { entitlement: createEntitlement(), device: { storeAvailability: 'unreachable' } });

  await expect(page.getByRole('button', { name: 'Full screen' })).toBeVisible();
  await expect(page.getByTestId('banner-slot')).toHaveCount(0);
});

test('the banner returns after 7 days without the app store', async ({ app, backend, page }) => {
  await backend.advanceClock(7 * DAY_MS);

  await app.launch('/', { entitlement: createEntitlement(), device: { storeAvailability: 'unreachable' } });

  await expect(page.getByText('Test banner')).toBeVisible();
});

test('the map has no banner slot without the gateways', async ({ app, page }) => {
  await app.launch('/', { device: { hasAdGateways: false } });

  await expect(page.getByRole('button', { name: 'Full screen' })).toBeVisible();
  await expect(page.getByTestId('banner-slot')).toHaveCount(0);
});
