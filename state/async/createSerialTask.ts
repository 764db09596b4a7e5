/**
 * Returns a function that runs `task`, one run at a time.
 * Any number of calls during a run cause one more run after it, so the latest state always wins.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRunRequested = false;

  return async () => {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
