import { expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { type CaptureContext, captureScreen, changeScreenHeight, test } from './captureScreen';
import { relaunchOffline } from './relaunchOffline';
import { LONGEST_NAME, LONGEST_NOWCAST_TEXT, OFFICE } from './sampleBookmarks';

const EXTRA_HEIGHT = 1450;

async function openToday({ app, page }: CaptureContext, bookmarks = [OFFICE]): Promise<void> {
  await app.launch('/today', { bookmarks, device: { wereNotificationsRequested: true } });
  await page.getByRole('radio', { name: /^Today, .+, / }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

captureScreen('today-loaded', (context) => openToday(context));

captureScreen('today-whole', async (context) => {
  await openToday(context);
  await changeScreenHeight(context.page, EXTRA_HEIGHT);
});

captureScreen('today-haze-long-texts', async (context) => {
  const { feed, pollFeed } = context.backend;
  feed.setAllNowcasts(LONGEST_NOWCAST_TEXT);
  feed.setAllRegions({ psi24h: 214, pm25_1h: 262 });
  feed.setUvIndex(9);
  await pollFeed();
  await openToday(context, [{ ...OFFICE, name: LONGEST_NAME }]);
});

captureScreen('today-other-date-scrolled', async (context) => {
  await openToday(context);
  await context.page.getByRole('radio', { name: 'Saturday 23 January' }).click();
  await context.page.getByRole('slider', { name: 'Tide chart' }).scrollIntoViewIfNeeded();
});

captureScreen('today-calendar', async (context) => {
  await openToday(context);
  await context.page.getByRole('button', { name: 'Choose a date' }).click();
  await context.page.getByRole('dialog').waitFor();
});

captureScreen('today-calendar-months', async (context) => {
  await openToday(context);
  await context.page.getByRole('button', { name: 'Choose a date' }).click();
  await context.page.getByRole('dialog').getByRole('button', { name: 'January 2027' }).click();
});

captureScreen('today-loading', async ({ app, page }) => {
  await page.route('**/v1/**', () => undefined);
  await app.launch('/today');
  await page.getByRole('heading', { name: 'Weather Today' }).waitFor();
});

captureScreen('today-source-failed', async (context) => {
  await openToday(context);
  await context.app.waitForCache();
  context.backend.feed.failSource('regions');
  await context.backend.advanceClock(10 * MINUTE_MS);
  await context.app.relaunch('/today');
  await context.page.getByText('Data unavailable').waitFor();
});

for (const [name, elapsedMs] of Object.entries({ stale: 2 * HOUR_MS, expired: 26 * HOUR_MS })) {
  captureScreen(`today-${name}`, async (context) => {
    await openToday(context);
    await relaunchOffline(context, '/today', elapsedMs);
    await context.page.getByRole('slider', { name: 'Sun chart' }).waitFor();
  });
}

captureScreen('today-offline-without-cache', async ({ app, page }) => {
  await app.launch('/today', { device: { isAirplaneModeOn: true } });
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await changeScreenHeight(page, 300);
});

test.describe('in the last minute of the day', () => {
  test.use({ startTime: '2027-01-14T23:59:00+08:00' });
  captureScreen('today-2359', async (context) => {
    await openToday(context);
    await changeScreenHeight(context.page, EXTRA_HEIGHT);
  });
});
