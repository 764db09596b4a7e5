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

captureScreen('crash', async ({ app, page }) => {
  await app.launch();
  await app.waitForCache();
  // The map reads its radar images from storage as it renders.
  await page.evaluate(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = (key) => {
      if (key.startsWith('radar:')) {
        throw new Error(`Injected failure for key "${key}"`);
      }
      return getItem.call(localStorage, key);
    };
  });
  await page.getByRole('switch', { name: '+10 min' }).click();
  await page.getByText('Something went wrong').waitFor();
});
