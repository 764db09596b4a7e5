import { z } from 'zod';
import { timestampSchema } from '../../core/time/schemas';

/** The test store's behaviour and its one account. It is kept outside the app, so it outlives a reinstall. */
export const testStoreStateSchema = z.object({
  /** An `unresponsive` store never answers. An `unlisted` one has no product. */
  storeAvailability: z.enum(['available', 'unreachable', 'unresponsive', 'unlisted']).default('available'),
  storePurchaseStatus: z.enum(['purchased', 'pending', 'cancelled', 'failed']).default('purchased'),
  /** Null for an account without a purchase. */
  storeExpiresAt: timestampSchema.nullable().default(null),
});
export type TestStoreState = z.infer<typeof testStoreStateSchema>;

export interface TestStoreRepository {
  readState(): Promise<TestStoreState>;
  updateState(changes: Partial<TestStoreState>): Promise<void>;
}
