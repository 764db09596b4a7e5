import { z } from 'zod';
import { DAY_MS } from '../time/durations';
import { timestampSchema } from '../time/schemas';

export const GRACE_PERIOD_DAYS = 7;
export const GRACE_PERIOD_MS = GRACE_PERIOD_DAYS * DAY_MS;

export const entitlementSchema = z.object({
  adFree: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  productId: z.string(),
  /** When the app store last answered, by the phone's clock. */
  lastVerified: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** `unverified` is an unexpired purchase that the app store has not confirmed within the grace period. */
export type EntitlementStatus = 'none' | 'active' | 'expired' | 'unverified';

function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Returns the expiry or the end of the grace period, whichever is earlier. */
export function getAdFreeEndMs(entitlement: Entitlement): number {
  return Math.min(getExpiryMs(entitlement), Date.parse(entitlement.lastVerified) + GRACE_PERIOD_MS);
}

export function getEntitlementStatus(entitlement: Entitlement | null, nowMs: number): EntitlementStatus {
  if (entitlement === null) {
    return 'none';
  }
  if (nowMs >= getExpiryMs(entitlement)) {
    return 'expired';
  }
  if (!entitlement.adFree) {
    return 'none';
  }
  return nowMs < getAdFreeEndMs(entitlement) ? 'active' : 'unverified';
}
