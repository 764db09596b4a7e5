import type { Entitlement } from '../../../core/ads/entitlement';
import { TestBanner } from '../../../dev/fakes/TestBanner';
import type { TestStoreState } from '../../../dev/fakes/testStoreState';
import { FakeBilling } from '../../fakes/fakeBilling';
import { launchApp } from '../support/launchApp';
import { phone } from '../support/phone';

export async function launchAppWithAds(
  path: string,
  billingState: Partial<TestStoreState> = {},
  storedEntitlement: Entitlement | null = null,
) {
  const billing = new FakeBilling(phone, billingState);
  const ads = { showBanner: jest.fn(() => <TestBanner />), showInterstitial: jest.fn(async () => undefined) };
  await launchApp(path, { entitlement: storedEntitlement, services: { ads, entitlements: billing.gateway } });
  return { ads, billing };
}
