import type { Clock } from '../../core/time/clock';
import { MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { TEST_PRODUCT_DURATION_MS } from './testStoreGateway';
import { type TestStoreRepository, testStoreStateSchema } from './testStoreState';

const { storeAvailability, storePurchaseStatus } = testStoreStateSchema.shape;

export const TEST_STORE_SETTINGS = [
  { key: 'storeAvailability', label: 'Store', values: storeAvailability.unwrap().options },
  { key: 'storePurchaseStatus', label: 'Purchase result', values: storePurchaseStatus.unwrap().options },
] as const;

interface AccountCommand {
  label: string;
  runCommand: () => Promise<void>;
}

/** Lists the changes that can happen to the account outside the app. */
export function listAccountCommands(repository: TestStoreRepository, clock: Clock): AccountCommand[] {
  function setRemainingDuration(durationMs: number): Promise<void> {
    return repository.updateState({ storeExpiresAt: formatTimestamp(clock.getNowMs() + durationMs) });
  }
  return [
    { label: 'Approve or renew', runCommand: () => setRemainingDuration(TEST_PRODUCT_DURATION_MS) },
    { label: 'Expire in 1 minute', runCommand: () => setRemainingDuration(MINUTE_MS) },
    { label: 'Refund', runCommand: () => repository.updateState({ storeExpiresAt: null }) },
  ];
}
