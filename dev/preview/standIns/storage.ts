import type { FileCache, KeyValueStorage } from '../../../platform/storage';
import { getPreviewDevice } from '../previewDevice';

export function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    async setItem(key, value) {
      if (getPreviewDevice().isStorageFull) {
        throw new Error(`No space left on device for key "${key}"`);
      }
      localStorage.setItem(keyPrefix + key, value);
    },
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** Keeps PNG files as data URLs. */
export function createImageCache(keyPrefix: string): FileCache {
  const storage = createLocalStorage(keyPrefix);
  return {
    listFileNames: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    writeFile: (fileName, bytes) =>
      storage.setItem(fileName, `data:image/png;base64,${btoa(String.fromCharCode(...bytes))}`),
    deleteFile: storage.removeItem,
    getFileUri: (fileName) => localStorage.getItem(keyPrefix + fileName) ?? '',
  };
}
