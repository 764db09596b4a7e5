import { z } from 'zod';
import { installSecretSchema } from '../../core/alerts/subscription';
import type { StoreServices } from '../../platform/services';

const STORAGE_KEY = 'installCredentials';
const SECRET_BYTE_COUNT = 32;

const installCredentialsSchema = z.object({ installId: z.uuid(), installSecret: installSecretSchema });
export type InstallCredentials = z.infer<typeof installCredentialsSchema>;

/** Resolves to undefined when this install has never subscribed, or its stored value is corrupt. */
export async function readInstallCredentials({
  secureStorage,
}: StoreServices): Promise<InstallCredentials | undefined> {
  const storedValue = await secureStorage.getItem(STORAGE_KEY);
  const [installId, installSecret] = storedValue?.split(':') ?? [];
  return installCredentialsSchema.safeParse({ installId, installSecret }).data;
}

/** Both values go into one item, so that neither is ever stored without the other. */
export async function createInstallCredentials({
  secureStorage,
  random,
}: StoreServices): Promise<InstallCredentials> {
  const installId = random.createUuid();
  const installSecret = random.createHexString(SECRET_BYTE_COUNT);
  await secureStorage.setItem(STORAGE_KEY, `${installId}:${installSecret}`);
  return { installId, installSecret };
}
