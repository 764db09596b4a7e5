import { expect, type Locator } from '@playwright/test';
import { chooseDate } from '../../dev/harness/chooseDate';
import { test } from '../../dev/harness/fixtures';

test.use({ hasTouch: true });

const SWIPE_STEP_COUNT = 10;

/** Swipes with a finger from the centre of `element`. Unlike a mouse, a finger can also scroll the page. */
async function swipeFromCenter(element: Locator, distanceX: number, distanceY: number) {
  await element.hover();
  const { x, y, width, height } = await element.evaluate((node) => node.getBoundingClientRect());
  const session = await element.page().context().newCDPSession(element.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    const fraction = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + distanceX * fraction, y: y + height / 2 + distanceY * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('finds first light two taps from the map', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Astronomy' }).click();
  await page.getByRole('button', { name: 'Sun details' }).click();

  await expect(page.getByText('First light').locator('..')).toHaveText('First light06:51');
});

test('loads a date in another year from the server', async ({ app, page }) => {
  await app.launch('/night-sky');

  await chooseDate(page, '2028-12-31');

  await expect(page.getByRole('button', { name: /Total lunar eclipse/ }).first()).toContainText(
    'Sun 31 Dec 2028, 23:07–02:37',
  );
});

test('a horizontal swipe on a chart moves the time', async ({ app, page }) => {
  await app.launch('/tides');

  await swipeFromCenter(page.getByRole('slider'), 110, 10);

  await expect(page.getByText('2.3 m at high tide')).toBeVisible();
});

test('a vertical swipe on a chart scrolls and leaves the time', async ({ app, page }) => {
  await app.launch('/tides');

  await swipeFromCenter(page.getByRole('slider'), 20, -300);

  await expect(page.getByText('1.6 m and rising')).not.toBeInViewport();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^16:40/);
});
