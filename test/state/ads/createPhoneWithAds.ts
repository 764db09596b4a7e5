import { vi } from 'vitest';
import type { Entitlement } from '../../../core/ads/entitlement';
import type { TestStoreState } from '../../../dev/fakes/testStoreState';
import { FakeBilling } from '../../fakes/fakeBilling';
import { createPhone } from '../launchStore';

export function createPhoneWithAds(
  billingState: Partial<TestStoreState> = {},
  storedEntitlement?: Entitlement,
) {
  const phone = createPhone(storedEntitlement && { entitlement: storedEntitlement });
  const billing = new FakeBilling(phone, billingState);
  const showInterstitial = vi.fn(async () => undefined);
  phone.services.ads = { showInterstitial };
  phone.services.entitlements = billing.gateway;
  return { phone, billing, showInterstitial };
}
