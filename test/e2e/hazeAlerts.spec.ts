import { expect, type Page } from '@playwright/test';
import { test } from '../../dev/harness/fixtures';
import type { DevBackend } from '../../dev/server/startDevBackend';
import { listPushTitles } from './listPushTitles';

/** Turns on a switch in Settings, and waits until the server has stored the subscription. */
async function enableSwitch(page: Page, name: string) {
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PUT' && candidate.ok(),
  );
  await page.getByRole('switch', { name }).click();
  await response;
}

async function runCycleAt(backend: DevBackend, timestamp: string) {
  await backend.advanceClock(Date.parse(timestamp) - backend.clock.getNowMs());
  await backend.runAlertCycle();
}

test.beforeEach(async ({ app, backend }) => {
  backend.feed.setAllRegions({ psi24h: 85 });
  await backend.pollFeed();
  await app.launch('/settings');
});

test('sends no PSI push at 90, and one at 91', async ({ backend, page }) => {
  await enableSwitch(page, 'PSI haze alert');

  backend.feed.setRegion('east', { psi24h: 90 });
  await backend.runAlertCycle();
  expect(listPushTitles(backend)).toEqual([]);

  backend.feed.setRegion('east', { psi24h: 91 });
  await backend.runAlertCycle();
  await backend.runAlertCycle();
  expect(listPushTitles(backend)).toEqual(['Haze alert: PSI 91']);
});

test('sends no hotspot push at 120, and one at 121', async ({ backend, page }) => {
  await enableSwitch(page, 'Hotspot alert');

  backend.feed.setHotspotCount(120);
  await backend.runAlertCycle();
  expect(listPushTitles(backend)).toEqual([]);

  backend.feed.setHotspotCount(121);
  await backend.runAlertCycle();
  await backend.runAlertCycle();
  expect(listPushTitles(backend)).toEqual(['Hotspot alert: 121 in Sumatra']);
});

test('holds a PSI push in quiet hours, and sends the current value when they end', async ({
  backend,
  page,
}) => {
  await enableSwitch(page, 'PSI haze alert');
  await enableSwitch(page, 'Quiet hours');

  backend.feed.setRegion('east', { psi24h: 104 });
  await runCycleAt(backend, '2027-01-19T06:55:00+08:00');
  expect(listPushTitles(backend)).toEqual([]);

  backend.feed.setRegion('east', { psi24h: 112 });
  await runCycleAt(backend, '2027-01-19T07:00:00+08:00');
  expect(listPushTitles(backend)).toEqual(['Haze alert: PSI 112']);
});

for (const [switchName, pushTitle] of [
  ['PSI haze alert', 'Haze alert: PSI 91'],
  ['Hotspot alert', 'Hotspot alert: 121 in Sumatra'],
]) {
  test(`opens the PSI layer with the hotspot count from "${pushTitle}"`, async ({ app, backend, page }) => {
    await app.waitForCache();
    await enableSwitch(page, switchName);
    backend.feed.setRegion('east', { psi24h: 91 });
    backend.feed.setHotspotCount(121);
    await backend.runAlertCycle();

    await page.getByRole('button', { name: pushTitle }).click();

    await expect(page.getByRole('radio', { name: 'PSI' })).toBeChecked();
    await expect(page.getByText('Sumatra hotspots: 121 on 17 Jan')).toBeVisible();
  });
}
