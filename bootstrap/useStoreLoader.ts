import { useEffect, useState } from 'react';
import type { StoreServices } from '../platform/services';
import { type AppStore, createAppStore, type StoreOptions } from '../state/createAppStore';

interface StoreLoader {
  store: AppStore | undefined;
  hasFailed: boolean;
  isRetrying: boolean;
  retryLoad: (options: StoreOptions) => void;
}

// Android can remount the root view in a live process. Two stores would overwrite each other's data.
const storePromises = new WeakMap<StoreServices, Promise<AppStore>>();

async function loadStore(services: StoreServices, options: StoreOptions): Promise<AppStore> {
  const storePromise = storePromises.get(services) ?? createAppStore(services, options);
  storePromises.set(services, storePromise);
  try {
    return await storePromise;
  } catch (error) {
    storePromises.delete(services);
    throw error;
  }
}

export function useStoreLoader(services: StoreServices): StoreLoader {
  // Each new options object starts one attempt.
  const [options, setOptions] = useState<StoreOptions>({});
  const [failedOptions, setFailedOptions] = useState<StoreOptions>();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    loadStore(services, options).then(setStore, () => setFailedOptions(options));
  }, [services, options]);

  const hasFailed = store === undefined && failedOptions !== undefined;
  return { store, hasFailed, isRetrying: hasFailed && failedOptions !== options, retryLoad: setOptions };
}
