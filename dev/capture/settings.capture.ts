import type { Settings } from '../../core/settings/settings';
import type { PreviewDevice } from '../preview/previewDevice';
import { type CaptureContext, captureScreen, changeScreenHeight } from './captureScreen';
import { SAMPLE_BOOKMARKS } from './sampleBookmarks';

const ALERT_SETTINGS: Partial<Settings> = { psiAlert: true, quietStart: '22:00', quietEnd: '07:00' };

async function openSettings(
  { app, page }: CaptureContext,
  device: Partial<PreviewDevice> = {},
): Promise<void> {
  await app.launch('/settings', {
    bookmarks: SAMPLE_BOOKMARKS,
    settings: ALERT_SETTINGS,
    device: { wereNotificationsRequested: true, ...device },
  });
  await page.getByText('Rain alerts', { exact: true }).waitFor();
}

captureScreen('settings', (context) => openSettings(context));

captureScreen('settings-defaults', async ({ app, page }) => {
  await changeScreenHeight(page, 300);
  await app.launch('/settings');
  await page.getByText('About Raintree').waitFor();
});

captureScreen('settings-blocked', async (context) => {
  await openSettings(context, { areNotificationsBlocked: true });
  await context.page.getByText('Notifications blocked').waitFor();
});

captureScreen('settings-offline', async (context) => {
  await openSettings(context, { isAirplaneModeOn: true });
  await context.page.getByText('Alerts will update').waitFor();
});

captureScreen('settings-refused', async (context) => {
  await context.page.route('**/v1/subscription', (route) => route.fulfill({ status: 400, json: {} }));
  await openSettings(context);
  await context.page.getByText("Alerts couldn't be updated").waitFor();
});

captureScreen('settings-default-layer', async (context) => {
  await openSettings(context);
  await context.page.getByRole('button', { name: 'Default layer' }).click();
});

captureScreen('settings-time-picker', async (context) => {
  await openSettings(context);
  await context.page.getByRole('button', { name: 'Quiet hours start' }).click();
});

captureScreen('settings-equal-times', async ({ app, page }) => {
  await app.launch('/settings', { settings: { quietStart: '06:00', quietEnd: '07:00' } });
  await page.getByRole('button', { name: 'Quiet hours start' }).click();
  await page.getByRole('radio', { name: '07' }).click();
});

captureScreen('about', async ({ app, page }) => {
  await app.launch('/about');
  await page.getByText('Credits').waitFor();
});

captureScreen('about-credits', async ({ app, page }) => {
  await app.launch('/about');
  await page.getByText('Credits').evaluate((heading) => heading.scrollIntoView());
});
