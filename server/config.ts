import { z } from 'zod';
import { formatValidationError } from './formatValidationError';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http(s) URL' });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyAddressList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

const configSchema = z.object({
  DATABASE_URL: z.string('Expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  WEATHER_FEED_URL: httpUrlSchema,
  PUSH_RELAY_URL: httpUrlSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('Expected an integer from 0 to 65535').int().min(0).max(65535).default(4000),
  TRUST_PROXY: z
    .union([
      z.stringbool({ truthy: ['true'], falsy: ['false'] }),
      z
        .string()
        .refine(isProxyAddressList, 'Expected true, false, or comma-separated addresses or CIDR ranges'),
    ])
    .default(false),
});
export type ServerConfig = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error omits the values, because a URL may hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid configuration. ${formatValidationError(result.error)}`);
  }
  return result.data;
}
