import { MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { formatValidationError } from '../formatValidationError';
import type { FeedFormat } from './feedFormats';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface ParsedFeedBody<FeedRecord> {
  /** The latest valid record of each key. */
  records: FeedRecord[];
  /** The newest observation time, or `nowMs` for forecasts. */
  dataTimeMs: number;
  /** One message for each dropped record. */
  errorMessages: string[];
}

/** `body` is JSON with an array of records or a single record. Throws when it is not JSON. */
export function parseFeedBody<FeedRecord>(
  body: Buffer,
  format: FeedFormat<FeedRecord>,
  nowMs: number,
): ParsedFeedBody<FeedRecord> {
  // TextDecoder removes a byte order mark, which JSON.parse rejects.
  const items: unknown[] = [JSON.parse(new TextDecoder().decode(body))].flat();
  const latestByKey = new Map<string | number, { record: FeedRecord; timeMs: number }>();
  const errorMessages: string[] = [];

  for (const item of items) {
    const result = format.schema.safeParse(item);
    if (!result.success) {
      errorMessages.push(formatValidationError(result.error));
      continue;
    }
    const record = result.data;
    const key = format.getKey(record);
    const timeMs = format.getObservationTimeMs?.(record) ?? nowMs;
    if (timeMs > nowMs + MAX_CLOCK_SKEW_MS) {
      errorMessages.push(`Observation time ${formatTimestamp(timeMs)} is in the future`);
    } else if (timeMs >= (latestByKey.get(key)?.timeMs ?? -Infinity)) {
      latestByKey.set(key, { record, timeMs });
    }
  }

  const entries = [...latestByKey.values()];
  return {
    records: entries.map(({ record }) => record),
    dataTimeMs: Math.max(...entries.map(({ timeMs }) => timeMs)),
    errorMessages,
  };
}
