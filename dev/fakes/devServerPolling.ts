import type { z } from 'zod';
import { SECOND_MS } from '../../core/time/durations';

const POLL_INTERVAL_MS = SECOND_MS;

/** Requests `url` now and then once a second, skipping failures. Resolves after the first attempt. */
export async function startPolling<Body>(
  url: string,
  schema: z.ZodType<Body>,
  onBody: (body: Body) => void,
): Promise<void> {
  async function requestBody(): Promise<void> {
    const response = await fetch(url);
    onBody(schema.parse(await response.json()));
  }
  await Promise.allSettled([requestBody()]);
  setTimeout(() => startPolling(url, schema, onBody), POLL_INTERVAL_MS);
}
