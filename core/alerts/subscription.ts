import { z } from 'zod';
import {
  BOOKMARK_LIMIT_MESSAGE,
  bookmarkSchema,
  MAX_BOOKMARK_COUNT,
  rainStateSchema,
} from '../bookmarks/bookmark';
import { isInSingapore, OUTSIDE_SINGAPORE_MESSAGE } from '../geography/singapore';
import { quietHoursSchema } from './quietHours';

export const installSecretSchema = z.string().regex(/^[0-9a-f]{64}$/i);

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

const subscribedBookmarkSchema = bookmarkSchema
  .pick({ id: true, name: true, lat: true, lon: true })
  .refine(isInSingapore, OUTSIDE_SINGAPORE_MESSAGE);
export type SubscribedBookmark = z.infer<typeof subscribedBookmarkSchema>;

function hasUniqueIds(bookmarks: SubscribedBookmark[]): boolean {
  return new Set(bookmarks.map(({ id }) => id.toLowerCase())).size === bookmarks.length;
}

/** The body of PUT /v1/subscription. */
export const subscriptionSchema = z.object({
  installId: z.uuid(),
  pushToken: z.string().regex(/^[\x21-\x7e]{1,4096}$/, 'Expected 1 to 4096 printable ASCII characters'),
  platform: devicePlatformSchema,
  bookmarks: z
    .array(subscribedBookmarkSchema)
    .max(MAX_BOOKMARK_COUNT, BOOKMARK_LIMIT_MESSAGE)
    .refine(hasUniqueIds, 'Expected unique bookmark IDs'),
  psiAlert: z.boolean(),
  hotspotAlert: z.boolean(),
  quiet: quietHoursSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The response of PUT /v1/subscription and GET /v1/subscription/{installId}. */
export const subscriptionStatusSchema = z.object({
  bookmarks: z.array(z.object({ id: z.uuid(), rainState: rainStateSchema })),
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
