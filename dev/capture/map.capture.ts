import { SINGAPORE_CENTER } from '../../core/geography/singapore';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { type CaptureContext, captureScreen } from './captureScreen';
import { relaunchOffline } from './relaunchOffline';
import { LONGEST_NAME, LONGEST_NOWCAST_TEXT, OFFICE } from './sampleBookmarks';

const PULAU_UBIN_STATION = { lat: 1.4168, lon: 103.9673 };

async function openLayer({ app, page }: CaptureContext, layerLabel: string): Promise<void> {
  await app.launch('/', { device: { wasLocationRequested: true } });
  await app.waitForCache();
  await page.getByRole('radio', { name: layerLabel }).click();
}

for (const layerLabel of ['Temperature', 'Rainfall', 'Humidity', 'Visibility', 'PM2.5']) {
  captureScreen(`map-${layerLabel.toLowerCase()}`, (context) => openLayer(context, layerLabel));
}

captureScreen('map-without-ads', async ({ app }) => {
  await app.launch('/', { device: { wasLocationRequested: true, hasAdGateways: false } });
  await app.waitForCache();
});

captureScreen('map-psi-haze', async (context) => {
  const { feed, pollFeed } = context.backend;
  feed.setRainMode('dry');
  feed.setAllRegions({ psi24h: 93 });
  feed.setRegion('south', { psi24h: 142 });
  feed.setRegion('west', { psi24h: 204 });
  feed.setHotspotCount(164);
  await pollFeed();
  await openLayer(context, 'PSI');
});

captureScreen('map-wind-shadow-callout', async (context) => {
  await openLayer(context, 'Wind');
  await context.page.getByRole('switch', { name: '+10 min' }).click();
  await context.page.getByRole('radio', { name: '16:30' }).click();
  await context.map.tapCoordinate(PULAU_UBIN_STATION);
});

captureScreen('map-nowcast', async (context) => {
  await openLayer(context, 'Temperature');
  await context.page.getByRole('switch', { name: 'Nowcast' }).click();
});

captureScreen('map-follow', async (context) => {
  await openLayer(context, 'Rainfall');
  await context.page.getByRole('switch', { name: 'Follow GPS' }).click();
});

captureScreen('map-bookmark-callout', async ({ app, map, backend }) => {
  backend.feed.setAllNowcasts(LONGEST_NOWCAST_TEXT);
  await backend.pollFeed();
  await app.launch('/', {
    bookmarks: [{ ...OFFICE, name: LONGEST_NAME }],
    device: { wereNotificationsRequested: true },
  });
  await app.waitForCache();
  await map.tapCoordinate(OFFICE);
});

captureScreen('map-long-press', async (context) => {
  await openLayer(context, 'Temperature');
  await context.map.longPressCoordinate(SINGAPORE_CENTER, context.page.getByText('Save location'));
});

captureScreen('map-full-screen', async (context) => {
  await openLayer(context, 'Temperature');
  await context.page.getByRole('button', { name: 'Full screen' }).click();
  await context.page.getByRole('button', { name: 'Close ad' }).click();
  await context.page.getByRole('dialog').waitFor({ state: 'detached' });
});

captureScreen('map-location-denied', async ({ app, map, page }) => {
  await app.launch('/', { settings: { marquee: false }, device: { isLocationBlocked: true } });
  await map.waitUntilIdle();
  await page.getByRole('switch', { name: 'Follow GPS' }).click();
  await page.getByText('Location off').waitFor();
});

captureScreen('map-loading', async ({ app, map, page }) => {
  await page.route('**/v1/**', () => undefined);
  await app.launch();
  await map.waitUntilIdle();
});

captureScreen('map-source-failed', async (context) => {
  await openLayer(context, 'Temperature');
  context.backend.feed.failSource('temperature');
  await context.backend.advanceClock(10 * MINUTE_MS);
  await context.app.relaunch();
  await context.page.getByText('Data unavailable').waitFor();
});

captureScreen('map-radar-delayed', async (context) => {
  context.backend.feed.setRadarDelay(30 * MINUTE_MS);
  await context.backend.pollFeed();
  await openLayer(context, 'Temperature');
});

for (const [name, elapsedMs] of Object.entries({
  offline: 10 * MINUTE_MS,
  stale: 3 * HOUR_MS,
  expired: 26 * HOUR_MS,
})) {
  captureScreen(`map-${name}`, async (context) => {
    await context.app.launch();
    await relaunchOffline(context, '/', elapsedMs);
    await context.page.getByText('Offline · updated').waitFor();
    await context.map.waitUntilIdle();
  });
}

captureScreen('map-offline-without-cache', async ({ app, map }) => {
  await app.launch('/', { device: { isAirplaneModeOn: true } });
  await map.waitUntilIdle();
});
