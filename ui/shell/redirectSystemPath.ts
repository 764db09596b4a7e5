import { router } from 'expo-router';
import { parseDeepLinkPath } from '../../core/deepLinks';

/** Returns to the open map when a widget is tapped. The router's default would push a second map. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const mapPath = parseDeepLinkPath(path);
  if (initial || mapPath === undefined) {
    return path;
  }
  router.dismissTo(mapPath);
  return null;
}
