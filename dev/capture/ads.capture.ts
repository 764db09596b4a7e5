import type { Page } from '@playwright/test';
import type { Entitlement } from '../../core/ads/entitlement';
import type { PreviewDevice } from '../preview/previewDevice';
import { type CaptureContext, captureScreen } from './captureScreen';

const EXPIRES_AT = '2027-11-28T09:00:00+08:00';

async function scrollToCard(page: Page, expectedText: string): Promise<void> {
  const card = page.getByTestId('ad-removal-card');
  await card.getByText(expectedText).waitFor();
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openCard(
  { app, page }: CaptureContext,
  expectedText: string,
  device: Partial<PreviewDevice> = {},
  entitlement: Entitlement | null = null,
): Promise<void> {
  await app.launch('/settings', { device, entitlement });
  await scrollToCard(page, expectedText);
}

async function pressButton({ page }: CaptureContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

captureScreen('ads-banner', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();
  await page.getByText('Test banner').waitFor();
});

captureScreen('ads-banner-unfilled', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();
  await app.updateDevice({ isAirplaneModeOn: true });
  await page.getByText('Offline · updated').waitFor();
});

captureScreen('ads-interstitial', async (context) => {
  await context.app.launch();
  await context.page.getByText('Test banner').waitFor();
  await pressButton(context, 'Full screen');
  await context.page.getByRole('dialog', { name: 'Advertisement' }).waitFor();
});

captureScreen('ad-removal-offer', (context) => openCard(context, 'Remove ads'));

captureScreen('ad-removal-loading', (context) =>
  openCard(context, 'Restore purchase', { storeAvailability: 'unresponsive' }),
);

captureScreen('ad-removal-price-unreachable', (context) =>
  openCard(context, 'Retry', { storeAvailability: 'unreachable' }),
);

captureScreen('ad-removal-unlisted', (context) =>
  openCard(context, 'Retry', { storeAvailability: 'unlisted' }),
);

captureScreen('ad-removal-active', (context) =>
  openCard(context, 'Ad-free until', { storeExpiresAt: EXPIRES_AT }),
);

captureScreen('ad-removal-expired', (context) =>
  openCard(context, 'Remove ads', { storeExpiresAt: '2026-11-28T09:00:00+08:00' }),
);

captureScreen('ad-removal-unverified', (context) =>
  openCard(
    context,
    'Paused',
    { isAirplaneModeOn: true },
    {
      adFree: true,
      expiresAt: EXPIRES_AT,
      productId: 'test.ad_free_yearly',
      lastVerified: '2027-01-01T09:00:00+08:00',
    },
  ),
);

captureScreen('ad-removal-purchasing', async (context) => {
  await openCard(context, 'Remove ads');
  await context.app.updateDevice({ storeAvailability: 'unresponsive' });
  await pressButton(context, 'Remove ads');
});

captureScreen('ad-removal-pending', async (context) => {
  await openCard(context, 'Remove ads', { storePurchaseStatus: 'pending' });
  await pressButton(context, 'Remove ads');
  await scrollToCard(context.page, 'Waiting for approval');
});

captureScreen('ad-removal-failed', async (context) => {
  await openCard(context, 'Remove ads', { storePurchaseStatus: 'failed' });
  await pressButton(context, 'Remove ads');
  await scrollToCard(context.page, "Purchase didn't go through");
});

captureScreen('ad-removal-nothing-to-restore', async (context) => {
  await openCard(context, 'Remove ads');
  await pressButton(context, 'Restore purchase');
  await scrollToCard(context.page, 'Nothing to restore');
});

captureScreen('ad-removal-restore-unreachable', async (context) => {
  await openCard(context, 'Remove ads');
  await context.app.updateDevice({ storeAvailability: 'unreachable' });
  await pressButton(context, 'Restore purchase');
  await scrollToCard(context.page, "Can't reach the store");
});
