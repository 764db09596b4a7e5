import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { AppState, Image } from 'react-native';
import { NOON_MS } from '../../factories/weather';
import { phone, replacePhone } from './phone';

beforeEach(() => {
  replacePhone();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOON_MS });
  global.fetch = phone.api.fetch;

  Paths.cache.list().forEach((entry) => entry.delete());
  const assetFile = new File(Paths.cache, 'asset');
  assetFile.write('asset');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: assetFile.uri });
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: assetFile.uri, scale: 1 });

  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => ({
    remove: phone.addListener('lifecycle', (isInForeground) =>
      listener(isInForeground ? 'active' : 'background'),
    ),
  }));
});
