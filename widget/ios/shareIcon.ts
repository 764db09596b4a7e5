import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

/** The widget extension cannot read the app's assets. Returns the URI of a copy in their shared container. */
export async function shareIcon(assetModule: number): Promise<string> {
  const asset = Asset.fromModule(assetModule);
  const sharedFile = new File(widgetsDirectory, `${asset.hash}.png`);
  if (!sharedFile.exists) {
    const { localUri } = await asset.downloadAsync();
    if (localUri === null) {
      throw new Error(`Widget icon "${asset.name}" has no localUri after downloadAsync`);
    }
    await new File(localUri).copy(sharedFile, { overwrite: true });
  }
  return sharedFile.uri;
}
