import { weatherCacheSchema } from '../../core/weather/weatherCache';
import type { WidgetSources } from '../../core/widget/widgetSources';
import type { KeyValueStorage } from '../../platform/storage';

// A background run can overlap with the app, so it writes only this key, which the app never writes.
const STORAGE_KEY = 'widgetSources';

/** Returns what background runs have fetched. It can be fetched again, so an unreadable value is discarded. */
export async function readBackgroundSources(storage: KeyValueStorage): Promise<WidgetSources> {
  try {
    return weatherCacheSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return {};
  }
}

export function writeBackgroundSources(storage: KeyValueStorage, sources: WidgetSources): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(sources));
}
