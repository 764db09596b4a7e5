import { createSequence } from '../arithmetic';
import type { NamedLocation } from '../location/currentLocation';
import { floorToInterval, HOUR_MS, SECOND_MS } from '../time/durations';
import { EXPIRED_AGE_MS } from '../weather/dataAge';
import { createWidgetContent } from './createWidgetContent';
import type { WidgetContent } from './widgetContent';
import type { WidgetSources } from './widgetSources';

export interface WidgetTimelineEntry {
  timeMs: number;
  content: WidgetContent;
}

/** The current content, then each change that follows if no newer data arrives. */
export type WidgetTimeline = [current: WidgetTimelineEntry, ...future: WidgetTimelineEntry[]];

/** Returns the second after each whole hour of age, up to expiry. The age limits are exclusive. */
function listHourlyTimesMs(startTimeMs: number): number[] {
  return createSequence(startTimeMs + HOUR_MS + SECOND_MS, HOUR_MS, EXPIRED_AGE_MS / HOUR_MS);
}

/** Content can change as data ages by an hour, as a nowcast ends, and on the hour (day and night icons). */
function listChangeTimesMs({ temperature, regions, nowcast }: WidgetSources, nowMs: number): number[] {
  const observations = [...(temperature?.data ?? []), ...(regions?.data ?? [])];
  const startTimesMs = new Set([
    ...observations.map(({ timestamp }) => Date.parse(timestamp)),
    ...(nowcast === undefined ? [] : [nowcast.fetchedAtMs]),
    floorToInterval(nowMs, HOUR_MS),
  ]);
  const nowcastEndTimesMs = new Set(nowcast?.data.map(({ validTo }) => Date.parse(validTo)));

  return [...[...startTimesMs].flatMap(listHourlyTimesMs), ...nowcastEndTimesMs]
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second);
}

export function createWidgetTimeline(
  sources: WidgetSources,
  location: NamedLocation,
  nowMs: number,
): WidgetTimeline {
  let previousContent = createWidgetContent(sources, location, nowMs);
  const timeline: WidgetTimeline = [{ timeMs: nowMs, content: previousContent }];
  for (const timeMs of listChangeTimesMs(sources, nowMs)) {
    const content = createWidgetContent(sources, location, timeMs);
    if (JSON.stringify(content) !== JSON.stringify(previousContent)) {
      timeline.push({ timeMs, content });
      previousContent = content;
    }
  }
  return timeline;
}
