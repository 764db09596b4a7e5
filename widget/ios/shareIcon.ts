import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { getAssetFileUri } from '../../platform/getAssetFileUri';

/** The widget extension cannot read the app's assets. Returns the URI of a copy in their shared container. */
export async function shareIcon(assetModule: number): Promise<string> {
  const asset = Asset.fromModule(assetModule);
  const sharedFile = new File(widgetsDirectory, `${asset.hash}.png`);
  if (!sharedFile.exists) {
    await new File(await getAssetFileUri(assetModule)).copy(sharedFile, { overwrite: true });
  }
  return sharedFile.uri;
}
