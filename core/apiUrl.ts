import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Returns a release build's API address, without a trailing slash. */
export function parseReleaseApiUrl(value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, received ${JSON.stringify(value)}`,
    );
  }
  return result.data.replace(/\/+$/, '');
}
