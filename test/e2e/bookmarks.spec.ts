import { expect } from '@playwright/test';
import { SINGAPORE_CENTER } from '../../core/geography/singapore';
import { test } from '../../dev/harness/fixtures';
import { swipeLeft } from '../../dev/harness/gestures';
import { JOHOR_BAHRU } from '../factories/coordinates';

const EMPTY_MESSAGE = 'No saved places. Long-press the map or tap Add.';

test('a new install has no bookmarks', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Bookmarks' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a long-pressed point is listed after a restart, with its rain alert off', async ({
  app,
  map,
  page,
}) => {
  await app.launch();
  const saveOffer = page.getByRole('button', { name: 'Save location' });
  await map.longPressCoordinate(SINGAPORE_CENTER, saveOffer);
  await saveOffer.click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Saved Office').waitFor();

  await app.relaunch('/bookmarks');

  await expect(page.getByRole('switch', { name: 'Rain alert for Office' })).not.toBeChecked();
});

test('a long press in Johor is refused and saves nothing', async ({ app, map, page }) => {
  await app.launch();

  await map.longPressCoordinate(JOHOR_BAHRU, page.getByText('Choose a place in Singapore'));
  await page.getByRole('button', { name: 'Bookmarks' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a swipe reveals Delete', async ({ app, page }) => {
  await app.launch('/bookmarks', { bookmarks: [{ name: 'Office' }] });

  await swipeLeft(page.getByRole('button', { name: /^Office/ }));
  await page.getByRole('button', { name: 'Delete Office' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});
