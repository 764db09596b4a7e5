import { USER_DATA_STORAGE_KEY } from '../harness/userDataSeed';
import { captureScreen } from './captureScreen';

captureScreen('unknown-route', async ({ app, page }) => {
  await app.launch('/unknown');
  await page.getByText('Page not found').waitFor();
});

captureScreen('unreadable-data', async ({ app, page }) => {
  await app.launch('/', { storageItems: { [USER_DATA_STORAGE_KEY]: '{"bookmarks":' } });
  await page.getByText('Start afresh').waitFor();
});
