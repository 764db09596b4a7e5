import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../core/time/durations';
import { chooseDate } from '../harness/chooseDate';
import { dragAcross } from '../harness/gestures';
import { type CaptureContext, captureScreen, changeScreenHeight, test } from './captureScreen';
import { relaunchOffline } from './relaunchOffline';

/** The height that each screen needs, beyond the phone's, to show whole. */
const EXTRA_HEIGHTS = { sun: 1150, moon: 850, tides: 1700, 'night-sky': 1800 };

async function openScreen({ app, page }: CaptureContext, path: string, date?: string): Promise<void> {
  await app.launch(path);
  await page
    .getByRole('radio', { name: /^Today, .+, / })
    .first()
    .waitFor();
  if (date !== undefined) {
    await chooseDate(page, date);
  }
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

for (const [name, extraHeight] of Object.entries(EXTRA_HEIGHTS)) {
  captureScreen(`${name}-whole`, async (context) => {
    await openScreen(context, `/${name}`);
    await changeScreenHeight(context.page, extraHeight);
  });
}

captureScreen('sun-dragged', async (context) => {
  await openScreen(context, '/sun');
  await dragAcross(context.page.getByRole('slider'), 0.5, 0.795);
});

captureScreen('sun-zero-shadow-day', (context) => openScreen(context, '/sun', '2027-03-24'));
captureScreen('moon-without-moonrise', (context) => openScreen(context, '/moon', '2027-01-28'));
captureScreen('tides-spring', (context) => openScreen(context, '/tides', '2028-05-26'));
captureScreen('tides-outside-table', (context) => openScreen(context, '/tides', '2024-06-15'));
captureScreen('night-sky-other-date', (context) => openScreen(context, '/night-sky', '2028-12-31'));

captureScreen('moon-loading', async ({ app, page }) => {
  await page.route('**/v1/**', () => undefined);
  await app.launch('/moon');
  await page.getByRole('heading', { name: 'Moon' }).waitFor();
});

captureScreen('moon-events-failed', async (context) => {
  await context.page.route('**/v1/astro/events*', (route) => route.abort());
  await openScreen(context, '/moon');
  await context.page.getByText('Retry').scrollIntoViewIfNeeded();
});

captureScreen('sun-offline-uncached-date', async (context) => {
  await openScreen(context, '/sun');
  await relaunchOffline(context, '/sun', 10 * MINUTE_MS);
  await chooseDate(context.page, '2027-08-09');
});

test.describe('at dusk under a young moon', () => {
  test.use({ startTime: '2027-01-11T19:36:00+08:00' });
  captureScreen('moon-crescent', (context) => openScreen(context, '/moon'));
});
