import { expect } from '@playwright/test';
import { SINGAPORE_CENTER } from '../../core/geography/singapore';
import { test } from '../../dev/harness/fixtures';
import { dragAcross } from '../../dev/harness/gestures';
import { ISLAND_EXTREMES } from '../factories/coordinates';

const SEMAKAU_STATION = { id: 'S102', lat: 1.1902, lon: 103.7657 };

/** Resolves to the next `count` times that the radar panel shows. */
function recordRadarTimes(panel: HTMLElement, count: number) {
  const times = [];
  return new Promise((resolve) => {
    new MutationObserver(() => {
      times.push(panel.textContent.match(/Radar (\d\d:\d\d)/)[1]);
      if (times.length === count) {
        resolve(times);
      }
    }).observe(panel, { subtree: true, characterData: true });
  });
}

test('a wind from the north has an arrow that points south', async ({ app, backend, map, page }) => {
  backend.feed.setReading('wind', SEMAKAU_STATION.id, { value: 12, windDirectionDegrees: 0 });
  await backend.pollFeed();
  await app.launch();

  await page.getByRole('radio', { name: 'Wind' }).click();

  await expect
    .poll(() => map.listFeatures('wind-arrows'))
    .toContainEqual(expect.objectContaining({ id: SEMAKAU_STATION.id, rotationDegrees: 180 }));
});

test("a tap on a marker shows the station's reading", async ({ app, backend, map, page }) => {
  backend.feed.setReading('temperature', SEMAKAU_STATION.id, { value: 27.3 });
  await backend.pollFeed();
  await app.launch();
  await app.waitForCache();

  await map.tapCoordinate(SEMAKAU_STATION);

  await expect(page.getByTestId('callout')).toContainText(/Semakau Island.*27.3°C/);
});

test('Animate loops six frames from oldest to newest', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();
  const panel = await page.getByTestId('radar-panel').elementHandle();
  const radarTimes = panel.evaluate(recordRadarTimes, 7);

  await page.getByRole('switch', { name: 'Animate' }).click();

  expect(await radarTimes).toEqual(['16:15', '16:20', '16:25', '16:30', '16:35', '16:40', '16:15']);
});

test('Animate is unavailable with one frame', async ({ app, backend, page }) => {
  backend.feed.setRadarFrameCount(1);
  await backend.pollFeed();
  await app.launch();
  await app.waitForCache();

  await page.getByRole('switch', { name: 'Animate' }).click();

  await expect(page.getByText('Radar animation unavailable')).toBeVisible();
});

test('dragging along the timeline scrubs the radar', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();

  await dragAcross(page.getByRole('radiogroup', { name: 'Radar time' }), 0.9, 0.25);

  await expect(page.getByText('Radar 16:20')).toBeVisible();
});

test('reopening in airplane mode draws the cached layers under the offline bar', async ({
  app,
  map,
  page,
}) => {
  await app.launch();
  await app.waitForCache();

  await app.relaunch('/', { isAirplaneModeOn: true });

  await expect(page.getByText('Offline · updated 16:40')).toBeVisible();
  await expect.poll(() => map.listVisibleRasters()).toHaveLength(1);
  await expect
    .poll(() => map.listFeatures('station-bubbles'))
    .toContainEqual(expect.objectContaining({ id: SEMAKAU_STATION.id }));
});

test('GPS follow without permission shows a toast and the whole island', async ({ app, map, page }) => {
  await app.launch('/', { device: { isLocationBlocked: true } });
  await map.dragCoordinate(SINGAPORE_CENTER, { x: 150, y: 0 });
  expect(await map.isShowingAll(ISLAND_EXTREMES)).toBe(false);

  await page.getByRole('switch', { name: 'Follow GPS' }).click();

  await expect(page.getByText('Location off — showing all of Singapore')).toBeVisible();
  await expect.poll(() => map.isShowingAll(ISLAND_EXTREMES)).toBe(true);
});

test('the speaker reads the marquee sentence', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();
  const sentence = await page.getByText(/^\d+°C, .+, PSI \d+, UV \d+$/).textContent();

  await page.getByRole('button', { name: 'Read the weather aloud' }).click();

  await expect(page.getByRole('button', { name: `Speaking ${sentence}` })).toBeVisible();
});
