import type { Subscription } from '../../core/alerts/subscription';

/** Has every alert on, and one bookmark at gauge S07. */
export const OFFICE_SUBSCRIPTION: Subscription = {
  installId: '00000000-0000-4000-8000-000000000001',
  pushToken: 'token-1',
  platform: 'ios',
  bookmarks: [{ id: '00000000-0000-4000-8000-000000000002', name: 'Office', lat: 1.3418, lon: 103.8339 }],
  psiAlert: true,
  hotspotAlert: true,
  quiet: null,
};
