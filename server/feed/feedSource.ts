import type { FastifyBaseLogger } from 'fastify';

export interface SourceData<Item> {
  records: Item[];
  dataTimeMs: number;
}

/** An immutable result of polling. Every poll creates a new one. */
export interface SourceSnapshot<Item> {
  /** From the last successful poll. The alert rules apply their own age limits to them. */
  records: Item[];
  /** Null before the first successful poll. */
  dataTimeMs: number | null;
  /** Whether the latest poll succeeded. */
  isAvailable: boolean;
}

export interface FeedSource<Item> {
  getSnapshot(): SourceSnapshot<Item>;
  /** Never rejects. */
  poll(): Promise<void>;
}

export function createFeedSource<Item>(
  loadData: () => Promise<SourceData<Item>>,
  logger: FastifyBaseLogger,
): FeedSource<Item> {
  let snapshot: SourceSnapshot<Item> = { records: [], dataTimeMs: null, isAvailable: false };
  let startedPollCount = 0;
  let appliedPollNumber = 0;

  return {
    getSnapshot: () => snapshot,
    async poll() {
      startedPollCount += 1;
      const pollNumber = startedPollCount;
      const data = await loadData().catch((error: Error) => {
        logger.warn({ reason: error.message }, 'Feed poll failed');
        return undefined;
      });
      // The poll of a cycle can overlap a periodic poll, and the one that started last wins.
      if (pollNumber > appliedPollNumber) {
        appliedPollNumber = pollNumber;
        snapshot = data === undefined ? { ...snapshot, isAvailable: false } : { ...data, isAvailable: true };
      }
    },
  };
}

export async function pollSources(sources: FeedSource<unknown>[]): Promise<void> {
  await Promise.all(sources.map((source) => source.poll()));
}
