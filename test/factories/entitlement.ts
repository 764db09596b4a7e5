import type { Entitlement } from '../../core/ads/entitlement';

export function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    adFree: true,
    expiresAt: '2027-11-28T00:30:00+08:00',
    productId: 'test.ad_free_yearly',
    lastVerified: '2027-01-18T12:00:00+08:00',
    ...overrides,
  };
}
