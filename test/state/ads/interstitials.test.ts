import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../core/time/durations';
import type { AppStore } from '../../../state/createAppStore';
import { fullScreenEntered, fullScreenExited } from '../../../state/map/mapSlice';
import { PAID_ACCOUNT } from '../../fakes/fakeBilling';
import { advanceTime, launchStore } from '../launchStore';
import { createPhoneWithAds } from './createPhoneWithAds';

async function enterAndExitFullScreen(store: AppStore) {
  store.dispatch(fullScreenEntered());
  await advanceTime();
  store.dispatch(fullScreenExited());
}

test('shows one interstitial for two entries within 5 minutes', async () => {
  const { phone, showInterstitial } = createPhoneWithAds();
  const store = await launchStore(phone);

  await enterAndExitFullScreen(store);
  await advanceTime(4 * MINUTE_MS);
  await enterAndExitFullScreen(store);

  expect(showInterstitial).toHaveBeenCalledTimes(1);
});

test('counts the 5 minutes from the last interstitial, not the last entry', async () => {
  const { phone, showInterstitial } = createPhoneWithAds();
  const store = await launchStore(phone);

  await enterAndExitFullScreen(store);
  await advanceTime(4 * MINUTE_MS);
  await enterAndExitFullScreen(store);
  await advanceTime(MINUTE_MS);
  await enterAndExitFullScreen(store);

  expect(showInterstitial).toHaveBeenCalledTimes(2);
});

test('keeps the limit across a restart', async () => {
  const { phone, showInterstitial } = createPhoneWithAds();

  await enterAndExitFullScreen(await launchStore(phone));
  await enterAndExitFullScreen(await launchStore(phone));

  expect(showInterstitial).toHaveBeenCalledTimes(1);
});

test('does not count a failed interstitial towards the limit', async () => {
  const { phone, showInterstitial } = createPhoneWithAds();
  showInterstitial.mockRejectedValueOnce(new Error('No ad is ready'));
  const store = await launchStore(phone);

  await enterAndExitFullScreen(store);
  await enterAndExitFullScreen(store);

  expect(showInterstitial).toHaveBeenCalledTimes(2);
});

test('shows none to a paying user', async () => {
  const { phone, showInterstitial } = createPhoneWithAds(PAID_ACCOUNT);

  await enterAndExitFullScreen(await launchStore(phone));

  expect(showInterstitial).not.toHaveBeenCalled();
});

test('shows none during the launch check', async () => {
  const { phone, showInterstitial } = createPhoneWithAds({ storeAvailability: 'unresponsive' });

  await enterAndExitFullScreen(await launchStore(phone));

  expect(showInterstitial).not.toHaveBeenCalled();
});
