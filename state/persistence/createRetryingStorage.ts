import { SECOND_MS } from '../../core/time/durations';
import type { KeyValueStorage } from '../../platform/storage';
import { createSerialTask } from '../async/createSerialTask';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** redux-persist drops a failed write. This wrapper repeats the latest one until it succeeds. */
export function createRetryingStorage(
  storage: KeyValueStorage,
  onWriteResult: (hasSucceeded: boolean) => void,
): KeyValueStorage {
  const latestValues = new Map<string, string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const writeLatestValues = createSerialTask(async () => {
    clearTimeout(retryTimer);
    try {
      await Promise.all([...latestValues].map(([key, value]) => storage.setItem(key, value)));
      onWriteResult(true);
    } catch {
      onWriteResult(false);
      retryTimer = setTimeout(writeLatestValues, RETRY_DELAY_MS);
    }
  });

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      latestValues.set(key, value);
      return writeLatestValues();
    },
  };
}
