import { MAX_BOOKMARK_COUNT } from '../../core/bookmarks/bookmark';
import { MINUTE_MS } from '../../core/time/durations';
import { swipeLeft } from '../harness/gestures';
import { type CaptureContext, captureScreen, changeScreenHeight } from './captureScreen';
import { relaunchOffline } from './relaunchOffline';
import { LONGEST_NAME, LONGEST_NOWCAST_TEXT, OFFICE, SAMPLE_BOOKMARKS } from './sampleBookmarks';

const KEYBOARD_HEIGHT = 280;
const WOODLANDS = { lat: 1.447, lon: 103.77 };

async function openList({ app }: CaptureContext): Promise<void> {
  await app.launch('/bookmarks', {
    bookmarks: SAMPLE_BOOKMARKS,
    device: { wereNotificationsRequested: true },
  });
  await app.waitForCache();
}

async function openPicker({ app, page }: CaptureContext, name: string): Promise<void> {
  await app.launch(`/bookmarks/new?lat=${OFFICE.lat}&lon=${OFFICE.lon}`);
  await app.waitForCache();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

captureScreen('bookmarks-list', openList);

captureScreen('bookmarks-empty', async ({ app, page }) => {
  await app.launch('/bookmarks');
  await page.getByText('No saved places').waitFor();
});

captureScreen('bookmarks-swipe', async (context) => {
  await openList(context);
  await swipeLeft(context.page.getByRole('button', { name: /^Home/ }));
});

captureScreen('bookmarks-sheet', async (context) => {
  await openList(context);
  await context.page.getByRole('button', { name: /^Home/ }).click();
});

captureScreen('bookmarks-undo', async (context) => {
  await openList(context);
  await context.page.getByRole('button', { name: /^Home/ }).click();
  await context.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await context.page.getByText('Edit place').waitFor({ state: 'detached' });
});

captureScreen('bookmarks-blocked-quiet', async ({ app, backend }) => {
  backend.feed.setAllNowcasts(LONGEST_NOWCAST_TEXT);
  await backend.pollFeed();
  await app.launch('/bookmarks', {
    bookmarks: [{ ...OFFICE, name: LONGEST_NAME }, ...SAMPLE_BOOKMARKS],
    settings: { quietStart: '16:00', quietEnd: '07:00' },
    device: { areNotificationsBlocked: true },
  });
  await app.waitForCache();
});

captureScreen('bookmarks-offline', async (context) => {
  await openList(context);
  await relaunchOffline(context, '/bookmarks', 70 * MINUTE_MS);
  await context.page.getByText('back online').waitFor();
});

captureScreen('bookmarks-limit', async ({ app, page }) => {
  const bookmarks = Array.from({ length: MAX_BOOKMARK_COUNT }, (_value, index) => ({
    name: `Site ${index + 1}`,
  }));
  await app.launch('/bookmarks', { bookmarks });
  await app.waitForCache();
  await page.getByRole('button', { name: 'Add' }).click();
});

captureScreen('picker', (context) => openPicker(context, 'Office'));

captureScreen('picker-keyboard-invalid-name', async (context) => {
  await openPicker(context, `${LONGEST_NAME}s`);
  await changeScreenHeight(context.page, -KEYBOARD_HEIGHT);
});

captureScreen('picker-outside-singapore', async ({ app, map, page }) => {
  await app.launch(`/bookmarks/new?lat=${WOODLANDS.lat}&lon=${WOODLANDS.lon}`);
  await map.dragCoordinate(WOODLANDS, { x: 60, y: 100 });
  await page.getByText('Choose a place in Singapore').waitFor();
});
