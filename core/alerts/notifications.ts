import { createBookmarkDeepLink, createLayerDeepLink } from '../deepLinks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatDayAndMonth, formatTimeOfDay, getStartOfDayMs } from '../time/singaporeTime';
import { findBand, PSI_BANDS } from '../weather/bands';
import type { HotspotCount, RegionIndex } from '../weather/schemas';
import type { DeliveryOptions } from './pushGateway';
import type { RainIntensity, RainObservation } from './rainObservation';
import type { SubscribedBookmark } from './subscription';

export interface AlertNotification extends Pick<DeliveryOptions, 'channelId' | 'collapseKey' | 'deepLink'> {
  title: string;
  body: string;
  /** Counted from the cycle time. */
  timeToLiveMs: number;
}

const INTENSITY_LABELS: Record<RainIntensity, string> = {
  light: 'Light rain',
  moderate: 'Moderate rain',
  heavy: 'Heavy rain',
};

const timeTextByMinute = new Map<number, string>();

/** A squall formats the same few times for every bookmark. The cache has at most 1,440 entries. */
function formatCachedTime(timeMs: number): string {
  const minute = Math.floor((timeMs % DAY_MS) / MINUTE_MS);
  const timeText = timeTextByMinute.get(minute) ?? formatTimeOfDay(timeMs);
  timeTextByMinute.set(minute, timeText);
  return timeText;
}

function createRainNotification(bookmarkId: string, title: string, body: string): AlertNotification {
  return {
    title,
    body,
    channelId: 'rain',
    collapseKey: `rain:${bookmarkId}`,
    deepLink: createBookmarkDeepLink(bookmarkId),
    timeToLiveMs: 15 * MINUTE_MS,
  };
}

export function createRainStartNotification(
  { id, name }: SubscribedBookmark,
  observation: RainObservation,
  nowMs: number,
): AlertNotification {
  // A deferred start can become due in a dry cycle, before the state turns dry.
  const body =
    observation.rainState === 'raining'
      ? `${INTENSITY_LABELS[observation.intensity]} as of ${formatCachedTime(observation.timeMs)}.`
      : `Rain easing as of ${formatCachedTime(nowMs)}.`;
  return createRainNotification(id, `Rain started near ${name}`, body);
}

export function createRainStopNotification(
  { id, name }: SubscribedBookmark,
  drySinceMs: number,
): AlertNotification {
  return createRainNotification(
    id,
    `Rain stopped near ${name}`,
    `Dry since ${formatCachedTime(drySinceMs)}.`,
  );
}

export function createPsiNotification({ region, psi24h, timestamp }: RegionIndex): AlertNotification {
  const regionName = region === 'central' ? 'central region' : region;
  const timeOfDay = formatCachedTime(Date.parse(timestamp));
  return {
    title: `Haze alert: PSI ${Math.round(psi24h)}`,
    body: `${findBand(PSI_BANDS, psi24h).label} in the ${regionName} as of ${timeOfDay}.`,
    channelId: 'haze',
    collapseKey: 'psi',
    deepLink: createLayerDeepLink('psi'),
    timeToLiveMs: 2 * HOUR_MS,
  };
}

export function createHotspotNotification({ count, date, region }: HotspotCount): AlertNotification {
  return {
    title: `Hotspot alert: ${count} in ${region}`,
    body: `${count} hotspots detected on ${formatDayAndMonth(getStartOfDayMs(date))}. Haze may follow.`,
    channelId: 'haze',
    collapseKey: 'hotspots',
    deepLink: createLayerDeepLink('psi'),
    timeToLiveMs: 12 * HOUR_MS,
  };
}
