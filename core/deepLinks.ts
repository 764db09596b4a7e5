import type { LayerKey } from './weather/schemas';

/** Opens the map. The map route reads the `bookmarkId` and `layer` query parameters. */
export const MAP_DEEP_LINK = 'raintree:///';

export function createBookmarkDeepLink(bookmarkId: string): string {
  return `${MAP_DEEP_LINK}?bookmarkId=${bookmarkId}`;
}

export function createLayerDeepLink(layer: LayerKey): string {
  return `${MAP_DEEP_LINK}?layer=${layer}`;
}

/** Returns the router path of `deepLink`, or undefined when it does not address the map. */
export function parseDeepLinkPath(deepLink: string): string | undefined {
  const [address, query] = deepLink.split('?');
  if (address !== MAP_DEEP_LINK) {
    return undefined;
  }
  return query === undefined ? '/' : `/?${query}`;
}
