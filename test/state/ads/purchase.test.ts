import { expect, test, vi } from 'vitest';
import { SECOND_MS } from '../../../core/time/durations';
import { selectEntitlementStatus } from '../../../state/ads/entitlementSlice';
import {
  selectActiveOperation,
  selectIsPurchasePending,
  selectOffer,
} from '../../../state/ads/purchaseSlice';
import { loadOffer, purchaseAdRemoval, restorePurchase } from '../../../state/ads/purchaseThunks';
import { createEntitlement } from '../../factories/entitlement';
import { PAID_ACCOUNT } from '../../fakes/fakeBilling';
import { advanceTime, launchStore } from '../launchStore';
import { createPhoneWithAds } from './createPhoneWithAds';

const PRODUCT_ID = 'test.ad_free_yearly';

test('keeps a purchase after a restart without a connection', async () => {
  const { phone, billing } = createPhoneWithAds();
  const firstStore = await launchStore(phone);
  await firstStore.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));
  await advanceTime();

  phone.setConnected(false);
  const store = await launchStore(phone);

  expect(selectEntitlementStatus(store.getState())).toBe('active');
});

test('ignores the late answer of a check that began before the purchase', async () => {
  const { phone, billing } = createPhoneWithAds();
  vi.spyOn(billing.gateway, 'getEntitlement').mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, createEntitlement({ adFree: false }))),
  );
  const store = await launchStore(phone);

  await store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));
  await advanceTime(5 * SECOND_MS);

  expect(selectEntitlementStatus(store.getState())).toBe('active');
});

test('starts no restore while the payment sheet is open', async () => {
  const { phone, billing } = createPhoneWithAds({ storeAvailability: 'unresponsive' });
  const restore = vi.spyOn(billing.gateway, 'restore');
  const store = await launchStore(phone);

  void store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));
  void store.dispatch(restorePurchase(billing.gateway));

  expect(restore).not.toHaveBeenCalled();
});

test('does not time out while the payment sheet is open', async () => {
  const { phone, billing } = createPhoneWithAds({ storeAvailability: 'unresponsive' });
  const store = await launchStore(phone);

  void store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));
  await advanceTime(120 * SECOND_MS);

  expect(selectActiveOperation(store.getState())).toBe('purchase');
});

test('accepts a new purchase after one that could not reach the app store', async () => {
  const { phone, billing } = createPhoneWithAds({ storeAvailability: 'unreachable' });
  const store = await launchStore(phone);
  await store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));

  billing.state.storeAvailability = 'available';
  await store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));

  expect(selectEntitlementStatus(store.getState())).toBe('active');
});

test('keeps the price when an earlier request for it times out', async () => {
  const { phone, billing } = createPhoneWithAds();
  vi.spyOn(billing.gateway, 'getProducts').mockReturnValueOnce(new Promise(() => undefined));
  const store = await launchStore(phone);

  void store.dispatch(loadOffer(billing.gateway));
  void store.dispatch(loadOffer(billing.gateway));
  await advanceTime(10 * SECOND_MS);

  expect(selectOffer(store.getState())).toMatchObject({ product: { priceText: 'S$3.98' } });
});

test('completes a pending purchase within 30 seconds of its approval', async () => {
  const { phone, billing } = createPhoneWithAds({ storePurchaseStatus: 'pending' });
  const store = await launchStore(phone);
  await store.dispatch(purchaseAdRemoval(billing.gateway, PRODUCT_ID));
  await advanceTime(100 * SECOND_MS);

  await billing.updateState(PAID_ACCOUNT);
  await advanceTime(30 * SECOND_MS);

  expect(selectEntitlementStatus(store.getState())).toBe('active');
  expect(selectIsPurchasePending(store.getState())).toBe(false);
});
