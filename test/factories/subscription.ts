import type { SubscribedBookmark, Subscription } from '../../core/alerts/subscription';

export const INSTALL_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
export const INSTALL_SECRET = 'ab'.repeat(32);

/** At the default station of `createReading`. */
export const OFFICE: SubscribedBookmark = {
  id: '0b6f4c1e-5d2a-4f7b-9c3e-8a1d2e3f4a5b',
  name: 'Office',
  lat: 1.3418,
  lon: 103.8339,
};

export function createSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    installId: INSTALL_ID,
    pushToken: 'push-token-1',
    platform: 'ios',
    bookmarks: [OFFICE],
    psiAlert: false,
    hotspotAlert: false,
    quiet: null,
    ...overrides,
  };
}
