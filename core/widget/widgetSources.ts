import type { CacheEntry, WeatherCache } from '../weather/weatherCache';

export const WIDGET_SOURCE_KEYS = ['temperature', 'regions', 'nowcast'] as const;

export type WidgetSources = Pick<WeatherCache, (typeof WIDGET_SOURCE_KEYS)[number]>;

function getNewerEntry<Data>(
  first: CacheEntry<Data> | undefined,
  second: CacheEntry<Data> | undefined,
): CacheEntry<Data> | undefined {
  return (first?.fetchedAtMs ?? 0) > (second?.fetchedAtMs ?? 0) ? first : second;
}

/** Keeps the most recently fetched entry of each source. */
export function mergeWidgetSources(first: WidgetSources, second: WidgetSources): WidgetSources {
  return {
    temperature: getNewerEntry(first.temperature, second.temperature),
    regions: getNewerEntry(first.regions, second.regions),
    nowcast: getNewerEntry(first.nowcast, second.nowcast),
  };
}
