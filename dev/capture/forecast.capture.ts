import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { hourlyForecastSchema } from '../../core/weather/schemas';
import type { FeedSourceKey } from '../feed/feedSources';
import { type CaptureContext, captureScreen, changeScreenHeight } from './captureScreen';
import { relaunchOffline } from './relaunchOffline';
import { LONGEST_NAME, LONGEST_NOWCAST_TEXT, SAMPLE_BOOKMARKS } from './sampleBookmarks';

const TABS: { name: string; label: string; sourceKey: FeedSourceKey }[] = [
  { name: 'days', label: '7 days', sourceKey: 'daily' },
  { name: 'hours', label: '3-hourly', sourceKey: 'hourly' },
  { name: 'now', label: 'Now', sourceKey: 'nowcast' },
];
const WESTERN_WATER_CATCHMENT = { lat: 1.405, lon: 103.689 };
const MISSING_HOUR_INDEXES = [2, 7, 8, 9, 11];

async function launchForecast({ app }: CaptureContext): Promise<void> {
  await app.launch('/forecast', { bookmarks: SAMPLE_BOOKMARKS });
  await app.waitForCache();
}

async function selectTab({ page }: CaptureContext, label: string): Promise<void> {
  await page.getByRole('tab', { name: label }).click();
}

for (const { name, label, sourceKey } of TABS) {
  captureScreen(`forecast-${name}`, async (context) => {
    await launchForecast(context);
    await selectTab(context, label);
  });

  captureScreen(`forecast-${name}-loading`, async (context) => {
    await context.page.route('**/v1/**', () => undefined);
    await context.app.launch('/forecast');
    await selectTab(context, label);
  });

  captureScreen(`forecast-${name}-source-failed`, async (context) => {
    await launchForecast(context);
    context.backend.feed.failSource(sourceKey);
    await context.backend.advanceClock(10 * MINUTE_MS);
    await context.app.relaunch('/forecast');
    await selectTab(context, label);
    await context.page.getByText('Data unavailable').waitFor();
  });

  captureScreen(`forecast-${name}-failed-without-cache`, async (context) => {
    context.backend.feed.failSource(sourceKey);
    await context.backend.pollFeed();
    await context.app.launch('/forecast');
    await selectTab(context, label);
    await context.page.getByText('Data unavailable').waitFor();
  });

  captureScreen(`forecast-${name}-stale`, async (context) => {
    await launchForecast(context);
    await relaunchOffline(context, '/forecast', 70 * MINUTE_MS);
    await selectTab(context, label);
  });
}

captureScreen('forecast-offline', async (context) => {
  await launchForecast(context);
  await relaunchOffline(context, '/forecast', 10 * MINUTE_MS);
  await context.page.getByText('Offline · updated').waitFor();
});

captureScreen('forecast-expired', async (context) => {
  await launchForecast(context);
  await relaunchOffline(context, '/forecast', 26 * HOUR_MS);
  await context.page.getByText("You're offline").waitFor();
});

captureScreen('forecast-offline-without-cache', async ({ app, page }) => {
  await app.launch('/forecast', { device: { isAirplaneModeOn: true } });
  await page.getByText("You're offline").waitFor();
});

captureScreen('forecast-hours-gaps', async (context) => {
  await context.page.route('**/v1/forecast/hourly', async (route) => {
    const response = await route.fetch();
    const records = z.array(hourlyForecastSchema).parse(await response.json());
    await route.fulfill({ json: records.filter((_record, index) => !MISSING_HOUR_INDEXES.includes(index)) });
  });
  await launchForecast(context);
  await selectTab(context, '3-hourly');
});

captureScreen('forecast-now-expanded', async (context) => {
  await changeScreenHeight(context.page, 300);
  await launchForecast(context);
  await selectTab(context, 'Now');
  await context.page.getByRole('button', { name: /more$/ }).first().click();
});

captureScreen('forecast-now-night', async (context) => {
  context.backend.feed.setRainMode('dry');
  context.backend.feed.setAllNowcasts('Partly Cloudy (Night)');
  context.backend.feed.setNowcast('City', 'Fair (Night)');
  context.backend.feed.setNowcast('Tuas', 'Passing Showers');
  await context.backend.advanceClock(6 * HOUR_MS);
  await launchForecast(context);
  await selectTab(context, 'Now');
});

captureScreen('forecast-now-long-texts', async (context) => {
  context.backend.feed.setAllNowcasts(LONGEST_NOWCAST_TEXT);
  await context.backend.pollFeed();
  await context.app.launch('/forecast', { bookmarks: [{ name: LONGEST_NAME, ...WESTERN_WATER_CATCHMENT }] });
  await context.app.waitForCache();
  await selectTab(context, 'Now');
});

captureScreen('forecast-now-expired', async (context) => {
  await launchForecast(context);
  await relaunchOffline(context, '/forecast', 3 * HOUR_MS);
  await selectTab(context, 'Now');
});
