import { type EntitlementStatus, GRACE_PERIOD_DAYS } from '../../core/ads/entitlement';
import { formatSingaporeTime } from '../../core/time/singaporeTime';
import type { BillingOutcome } from '../../state/ads/purchaseSlice';
import type { BadgeProps } from '../components/Badge';

interface EntitlementTexts {
  title: string;
  message: string;
  badge?: BadgeProps;
}

// No-break spaces keep the date on one line with large text.
const DATE_PATTERN = 'D\u00A0MMM\u00A0YYYY';
const OFFER_MESSAGE = 'No banner and no full-screen ads. Billed yearly by your app store.';

export const PENDING_PURCHASE_TEXTS: EntitlementTexts = {
  title: 'Waiting for approval',
  message: 'Ads will go away as soon as the store confirms your payment.',
  badge: { label: 'Pending', tone: 'warning' },
};

export const FAILURE_TEXTS: Partial<Record<BillingOutcome, EntitlementTexts>> = {
  failed: {
    title: "Purchase didn't go through",
    message: 'Check the payment method in your store account, then try again.',
    badge: { label: 'Failed', tone: 'warning' },
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active purchase. Did you pay with another one?',
    badge: { label: 'Not found', tone: 'warning' },
  },
  unreachable: {
    title: "Can't reach the store",
    message: 'Check that you are online and signed in to your app store, then try again.',
    badge: { label: 'No answer', tone: 'warning' },
  },
};

export function describeEntitlement(status: EntitlementStatus, expiresAt: string | null): EntitlementTexts {
  const expiryDate = expiresAt && formatSingaporeTime(Date.parse(expiresAt), DATE_PATTERN);
  switch (status) {
    case 'none':
      return { title: 'More map, no ads', message: OFFER_MESSAGE };
    case 'active':
      return {
        title: expiryDate ? `Ad-free until ${expiryDate}` : 'Ads are off',
        message: 'Thank you for supporting Raintree.',
        badge: { label: 'Active', tone: 'accent' },
      };
    case 'expired':
      return {
        title: `Ad-free ended on ${expiryDate}`,
        message: OFFER_MESSAGE,
        badge: { label: 'Expired', tone: 'neutral' },
      };
    case 'unverified':
      return {
        title: "Can't confirm your purchase",
        message: `Ads are back after ${GRACE_PERIOD_DAYS} days without reaching the store. Go online to turn them off again.`,
        badge: { label: 'Paused', tone: 'warning' },
      };
  }
}
