import { useEffect, useState } from 'react';
import type { BasemapUrls, MapService } from '../../../platform/map';
import { useServices } from '../../../platform/ServicesContext';

// The picker opens while the main map is reading the same files, so they are prepared only once.
const loadedUrls = new WeakMap<MapService, BasemapUrls>();

export function useBasemap(): { urls: BasemapUrls | undefined; hasFailed: boolean; retryLoad: () => void } {
  const { map } = useServices();
  const [urls, setUrls] = useState(() => loadedUrls.get(map));
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (urls !== undefined) {
      loadedUrls.set(map, urls);
    } else if (!hasFailed) {
      map.loadBasemap().then(setUrls, () => setHasFailed(true));
    }
  }, [map, urls, hasFailed]);

  return { urls, hasFailed, retryLoad: () => setHasFailed(false) };
}
