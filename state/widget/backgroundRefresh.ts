import { getCurrentLocation, type NamedLocation } from '../../core/location/currentLocation';
import { mergeWidgetSources, type WidgetSources } from '../../core/widget/widgetSources';
import { createWidgetTimeline } from '../../core/widget/widgetTimeline';
import type { StoreServices } from '../../platform/services';
import type { KeyValueStorage } from '../../platform/storage';
import { readCache } from '../persistence/cache';
import { readUserData } from '../persistence/userData';
import { readBackgroundSources, writeBackgroundSources } from './backgroundSources';
import { fetchWidgetSources } from './fetchWidgetSources';

interface StoredWidgetData {
  location: NamedLocation;
  sources: WidgetSources;
}

async function readWidgetData(storage: KeyValueStorage): Promise<StoredWidgetData> {
  const [userData, cache, backgroundSources] = await Promise.all([
    // The app reports unreadable data. The widget continues without bookmarks, and names its location.
    readUserData(storage).catch(() => undefined),
    readCache(storage),
    readBackgroundSources(storage),
  ]);
  return {
    location: getCurrentLocation(cache?.gpsPosition ?? null, userData?.bookmarks ?? []),
    sources: mergeWidgetSources(backgroundSources, cache?.weather ?? {}),
  };
}

/** Draws the widgets from storage, without the network or the app's store. */
export async function redrawWidgets({ storage, clock, widget }: StoreServices): Promise<void> {
  const { sources, location } = await readWidgetData(storage);
  await widget.showTimeline(createWidgetTimeline(sources, location, clock.getNowMs()));
}

/** Fetches and draws without the app's store. A source that fails keeps its stored data. */
export async function refreshWidgets(services: StoreServices): Promise<void> {
  const { storage, clock, widget } = services;
  const fetchedSources = await fetchWidgetSources(services);
  // Storage is read after the requests, because the app may change the location while they run.
  const { sources: storedSources, location } = await readWidgetData(storage);
  const sources = mergeWidgetSources(storedSources, fetchedSources);
  await widget.showTimeline(createWidgetTimeline(sources, location, clock.getNowMs()));
  await writeBackgroundSources(storage, sources);
}
