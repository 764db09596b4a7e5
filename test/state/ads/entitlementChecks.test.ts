import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { selectAreAdsAllowed, selectEntitlement } from '../../../state/ads/entitlementSlice';
import { createEntitlement } from '../../factories/entitlement';
import { NOON_MS } from '../../factories/weather';
import { PAID_ACCOUNT } from '../../fakes/fakeBilling';
import { advanceTime, createPhone, launchStore } from '../launchStore';
import { createPhoneWithAds } from './createPhoneWithAds';

const IN_ONE_MINUTE = '2027-01-18T12:01:00+08:00';

describe('at launch', () => {
  test('allows ads for an account without a purchase', async () => {
    const store = await launchStore(createPhoneWithAds().phone);

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test('allows ads in a build without billing', async () => {
    const store = await launchStore(createPhone());

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test("saves the app store's answer with the time of the check", async () => {
    const store = await launchStore(createPhoneWithAds(PAID_ACCOUNT).phone);

    expect(selectEntitlement(store.getState())).toEqual({
      adFree: true,
      expiresAt: '2027-11-28T00:30:00+08:00',
      productId: 'test.ad_free_yearly',
      lastVerified: '2027-01-18T12:00:00+08:00',
    });
  });

  test('applies a refund at once, without a grace period', async () => {
    const { phone } = createPhoneWithAds({ storeExpiresAt: null }, createEntitlement());

    const store = await launchStore(phone);

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test('allows ads once the check times out after 8 seconds', async () => {
    const store = await launchStore(createPhoneWithAds({ storeAvailability: 'unresponsive' }).phone);
    expect(selectAreAdsAllowed(store.getState())).toBe(false);

    await advanceTime(6 * SECOND_MS);

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test("keeps the previous launch's entitlement while the app store is unreachable", async () => {
    const { phone, billing } = createPhoneWithAds(PAID_ACCOUNT);
    await launchStore(phone);
    billing.state.storeAvailability = 'unreachable';
    vi.setSystemTime(NOON_MS + 6 * DAY_MS);

    const store = await launchStore(phone);

    expect(selectAreAdsAllowed(store.getState())).toBe(false);
  });

  test('does not save a malformed answer', async () => {
    const { phone, billing } = createPhoneWithAds({}, createEntitlement());
    vi.spyOn(billing.gateway, 'getEntitlement').mockResolvedValue(
      createEntitlement({ expiresAt: '28/11/2028' }),
    );

    const store = await launchStore(phone);

    expect(selectEntitlement(store.getState())?.expiresAt).toBe('2027-11-28T00:30:00+08:00');
  });
});

describe('while running', () => {
  test('allows ads at the expiry', async () => {
    const store = await launchStore(createPhoneWithAds({ storeExpiresAt: IN_ONE_MINUTE }).phone);
    expect(selectAreAdsAllowed(store.getState())).toBe(false);

    await advanceTime(MINUTE_MS);

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test('never allows ads across a renewal', async () => {
    const { phone, billing } = createPhoneWithAds({ storeExpiresAt: IN_ONE_MINUTE });
    const store = await launchStore(phone);
    const observedValues = new Set();
    store.subscribe(() => observedValues.add(selectAreAdsAllowed(store.getState())));

    await billing.updateState(PAID_ACCOUNT);
    await advanceTime(MINUTE_MS);

    expect([...observedValues]).toEqual([false]);
  });

  test('allows ads at the end of the grace period', async () => {
    const entitlement = createEntitlement({ lastVerified: '2027-01-11T12:01:00+08:00' });
    const store = await launchStore(
      createPhoneWithAds({ storeAvailability: 'unreachable' }, entitlement).phone,
    );
    expect(selectAreAdsAllowed(store.getState())).toBe(false);

    await advanceTime(MINUTE_MS);

    expect(selectAreAdsAllowed(store.getState())).toBe(true);
  });

  test('verifies a purchase again on reconnection', async () => {
    const { phone } = createPhoneWithAds(
      PAID_ACCOUNT,
      createEntitlement({ lastVerified: '2027-01-01T12:00:00+08:00' }),
    );
    phone.setConnected(false);
    const store = await launchStore(phone);
    expect(selectAreAdsAllowed(store.getState())).toBe(true);

    phone.setConnected(true);
    await advanceTime();

    expect(selectAreAdsAllowed(store.getState())).toBe(false);
  });

  test('finds a purchase from another phone on returning to the foreground', async () => {
    const { phone, billing } = createPhoneWithAds();
    const store = await launchStore(phone);

    phone.setInForeground(false);
    await billing.updateState(PAID_ACCOUNT);
    phone.setInForeground(true);
    await advanceTime();

    expect(selectAreAdsAllowed(store.getState())).toBe(false);
  });

  test('makes no check in the background', async () => {
    const { phone, billing } = createPhoneWithAds({ storeExpiresAt: IN_ONE_MINUTE });
    await launchStore(phone);
    const getEntitlement = vi.spyOn(billing.gateway, 'getEntitlement');

    phone.setInForeground(false);
    await advanceTime(2 * MINUTE_MS);

    expect(getEntitlement).not.toHaveBeenCalled();
  });

  test('does not check in a loop after the clock is set back by months', async () => {
    const entitlement = createEntitlement({ lastVerified: '2027-06-01T12:00:00+08:00' });
    const { phone, billing } = createPhoneWithAds({ storeAvailability: 'unreachable' }, entitlement);
    const getEntitlement = vi.spyOn(billing.gateway, 'getEntitlement');

    await launchStore(phone);

    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });
});
