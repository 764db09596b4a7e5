import { Asset } from 'expo-asset';

/** Resolves to a file:// URI of a bundled asset. On Android this extracts it from the app's package. */
export async function getAssetFileUri(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  }
  return localUri;
}
