import { Directory, File, Paths } from 'expo-file-system';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { FileCache, KeyValueStorage } from '../storage';

// A backup restored to a second phone must not share the first phone's subscription.
const SECURE_STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

/** Creates the directory again if the system has purged it. */
export function ensureCacheDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return directory;
}

export function createFileCache(directoryName: string): FileCache {
  return {
    async listFileNames() {
      return ensureCacheDirectory(directoryName)
        .list()
        .map(({ name }) => name);
    },
    async writeFile(fileName, bytes) {
      const directory = ensureCacheDirectory(directoryName);
      const temporaryFile = new File(directory, `${fileName}.partial`);
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    async deleteFile(fileName) {
      new File(Paths.cache, directoryName, fileName).delete();
    },
    getFileUri: (fileName) => new File(Paths.cache, directoryName, fileName).uri,
  };
}
