import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../core/time/durations';
import { createEntitlement } from '../../factories/entitlement';
import { PAID_ACCOUNT } from '../../fakes/fakeBilling';
import { advanceTime, launchApp, pressControl } from '../support/launchApp';
import { launchAppWithAds } from './launchAppWithAds';

const EXPIRED_ENTITLEMENT = createEntitlement({ expiresAt: '2027-01-17T12:00:00+08:00' });

test('has no banner slot without an ad gateway', async () => {
  await launchApp();

  expect(screen.queryByTestId('banner-slot')).toBeNull();
});

test('shows the banner to a free user', async () => {
  await launchAppWithAds('/');

  expect(screen.getByText('Test banner')).toBeOnTheScreen();
});

test("reserves a free user's slot, without an ad, during the launch check", async () => {
  const { ads } = await launchAppWithAds('/', { storeAvailability: 'unresponsive' });

  expect(screen.getByTestId('banner-slot')).toBeOnTheScreen();
  expect(ads.showBanner).not.toHaveBeenCalled();
});

test('reserves no slot during the launch check of a subscription that may have renewed', async () => {
  await launchAppWithAds('/', { storeAvailability: 'unresponsive' }, EXPIRED_ENTITLEMENT);

  expect(screen.queryByTestId('banner-slot')).toBeNull();
});

test.each([
  ['an ordinary launch', createEntitlement()],
  ['a reinstall', null],
  ['a renewal past the stored expiry', EXPIRED_ENTITLEMENT],
  ['a month without a launch', createEntitlement({ lastVerified: '2026-12-18T12:00:00+08:00' })],
  ['a purchase on another phone', createEntitlement({ adFree: false, expiresAt: null })],
])('never renders the banner for a paying user after %s', async (_scenario, storedEntitlement) => {
  const { ads } = await launchAppWithAds('/', PAID_ACCOUNT, storedEntitlement);

  expect(ads.showBanner).not.toHaveBeenCalled();
  expect(screen.queryByTestId('banner-slot')).toBeNull();
});

test('shows the banner at the expiry without a restart', async () => {
  await launchAppWithAds('/', { storeExpiresAt: '2027-01-18T12:00:02+08:00' });
  expect(screen.queryByText('Test banner')).toBeNull();

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Test banner')).toBeOnTheScreen();
});

test('replaces the banner with an interstitial in full screen', async () => {
  const { ads } = await launchAppWithAds('/');

  await pressControl('Full screen');

  expect(screen.queryByTestId('banner-slot')).toBeNull();
  expect(ads.showInterstitial).toHaveBeenCalledTimes(1);
});

test('shows the banner again after full screen', async () => {
  await launchAppWithAds('/');

  await pressControl('Full screen');
  await pressControl('Exit full screen');

  expect(screen.getByText('Test banner')).toBeOnTheScreen();
});

test('enters full screen when the interstitial fails', async () => {
  const { ads } = await launchAppWithAds('/');
  ads.showInterstitial.mockRejectedValue(new Error('No ad is ready'));

  await pressControl('Full screen');

  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
});
