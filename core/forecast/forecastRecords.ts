import { getFreshness } from '../weather/dataAge';
import type { CacheEntry } from '../weather/weatherCache';

/** A forecast ages from its fetch time. An expired one has no records. */
export function getUnexpiredRecords<Item>(entry: CacheEntry<Item[]> | undefined, nowMs: number): Item[] {
  return entry === undefined || getFreshness(entry.fetchedAtMs, nowMs) === 'expired' ? [] : entry.data;
}
