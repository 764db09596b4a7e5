import { z } from 'zod';
import { type Environment, trimEnvironment } from '../core/environment';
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
type ServerConfig = z.infer<typeof configSchema>;

/** The error omits the values, because a URL may hold a password. */
export function parseConfig(environment: Environment): ServerConfig {
  const result = configSchema.safeParse(trimEnvironment(environment));
  if (!result.success) {
    throw new Error(`Invalid configuration. ${formatValidationError(result.error)}`);
  }
  return result.data;
}
